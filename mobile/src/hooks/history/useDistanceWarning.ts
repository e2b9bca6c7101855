import { FAR_FROM_SPOT_M, metresBetween, type Point } from '@tidyround/core';
import { formatDistance } from '../../text/distances';
import { usePosition } from '../location/usePosition';
import { useToast } from '../common/useToast';

function warningAt(position: Point | null | undefined, spot: Point | undefined): string | null {
  const metres = position && spot ? metresBetween(position, spot) : 0;
  return metres > FAR_FROM_SPOT_M ? `You are ${formatDistance(metres)} from this spot` : null;
}

/** Nothing waits for a position, so the warning never holds an update back. */
export function useDistanceWarning(spot: Point | undefined) {
  const { position, locate } = usePosition({ onFocus: true });
  const toast = useToast();
  const warning = warningAt(position, spot);

  /** For someone who walked on while the form was open. */
  async function checkAfterSending() {
    if (warning) return;
    const lateWarning = warningAt(await locate(), spot);
    if (lateWarning) toast(`${lateWarning}. Your update still counts.`, 'warning');
  }

  return { warning, checkAgain: locate, checkAfterSending };
}
