import { useCallback, useState, type ReactNode } from 'react';
import { useAccount } from '../../hooks/account/useAccount';
import { useBlockedUsers } from '../../hooks/moderation/useBlocks';
import { FlagSheetContext, type FlagSubject } from '../../hooks/moderation/useFlagSheet';
import { FlagSheet } from './FlagSheet';

function KeepBlocksCurrent() {
  useBlockedUsers();
  return null;
}

/** Draws the app's one flag sheet over its children. */
export function FlagSheetProvider({ children }: { children: ReactNode }) {
  const signedIn = useAccount().stage === 'ready';
  const [sheet, setSheet] = useState<{ subject: FlagSubject; open: boolean }>();
  const openFor = useCallback((subject: FlagSubject) => setSheet({ subject, open: true }), []);
  if (sheet && !signedIn) setSheet(undefined);

  return (
    <FlagSheetContext value={openFor}>
      {children}
      {signedIn && <KeepBlocksCurrent />}
      {sheet && (
        <FlagSheet
          key={sheet.subject.target_type + sheet.subject.target_id}
          {...sheet}
          onClose={() =>
            setSheet(latest => (latest === sheet ? { ...sheet, open: false } : latest))
          }
        />
      )}
    </FlagSheetContext>
  );
}
