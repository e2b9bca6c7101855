import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useProvided } from '../../hooks/common/useProvided';

const CountContext = createContext<((change: (open: number) => number) => void) | null>(null);
const CoveredContext = createContext(false);

export function OpenSheetsProvider({ children }: { children: ReactNode }) {
  const [open, count] = useState(0);
  return (
    <CountContext value={count}>
      <CoveredContext value={open > 0}>{children}</CoveredContext>
    </CountContext>
  );
}

export function useCoversScreen(covers: boolean) {
  const count = useProvided(CountContext);
  useEffect(() => {
    if (!covers) return;
    count(open => open + 1);
    return () => count(open => open - 1);
  }, [covers, count]);
}

/** Out of a screen reader's reach while a sheet covers it. On a phone `aria-modal` does not do that. */
export function BehindSheets(props: ViewProps) {
  // A view that is flattened until it is hidden would have its native children moved each time.
  return <View collapsable={false} aria-hidden={useContext(CoveredContext)} {...props} />;
}
