import { useEffect, useMemo, useState } from 'react';
import { marksAfterSeeing, seenMarksSchema, seenUpTo } from '../../history/seenMarks';
import { type RunRow, timelineRows } from '../../history/timeline';
import type { SpotHistory } from '../../offline/shown';
import { useAccount } from '../account/useAccount';
import { useStoredValue } from '../common/useStoredValue';

/** Where the reader had got to before this look. New marks stay for as long as the screen does. */
function useLastLook({ spot: { id: spotId }, updates }: SpotHistory) {
  const [marks, storeMarks] = useStoredValue('seen-marks', seenMarksSchema);
  const [lastLook] = useState(() => seenUpTo(marks, spotId));
  useEffect(() => {
    const next = marksAfterSeeing(marks, spotId, updates);
    if (next) void storeMarks(next);
  }, [marks, storeMarks, spotId, updates]);
  return lastLook;
}

export function useTimeline(history: SpotHistory, hasMore: boolean) {
  const readerId = useAccount().profile?.id;
  const lastLook = useLastLook(history);
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const { status } = history.spot;

  const rows = useMemo(
    () =>
      timelineRows(history.updates, { status, readerId, seenUpTo: lastLook, unfolded, hasMore }),
    [history.updates, status, readerId, lastLook, unfolded, hasMore],
  );

  function toggleRun({ ids, isOpen }: RunRow) {
    const next = new Set(unfolded);
    ids.forEach(id => (isOpen ? next.delete(id) : next.add(id)));
    setUnfolded(next);
  }

  return { rows, toggleRun };
}
