import { useRef, useState } from 'react';
import { type ApiFailure, toFailure } from '../../lib/failure';

/** Runs one action at a time, so a double tap does it once, and keeps why the last one failed. */
export function useAttempt() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiFailure>();

  async function run(action: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await action();
    } catch (caught) {
      setFailure(toFailure(caught));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure, forget: () => setFailure(undefined) };
}
