import { type Context, useContext } from 'react';

/** Reads a context that `<App>` always provides. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('This hook works only inside <App>');
  return value;
}
