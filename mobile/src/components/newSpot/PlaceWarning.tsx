import type { NewSpotFlow } from '../../hooks/newSpot/useNewSpot';
import { doubtOf } from '../../places/candidates';
import { OUTSIDE_REGIONS } from '../../places/placeWords';
import { NO_POSITION } from '../../places/spotWords';
import { formatDistance } from '../../text/distances';
import { Banner } from '../common/Banner';

/** The one thing about the pin that most needs attention, if any does. */
export function PlaceWarning({ flow: { place, check, pin } }: { flow: NewSpotFlow }) {
  const doubtM = doubtOf(place);
  if (check.isOutside) return <Banner kind="error" {...OUTSIDE_REGIONS} />;
  if (pin.foundNothing) return <Banner kind="warning" message={NO_POSITION} />;
  if (!doubtM) return null;
  return (
    <Banner
      kind="warning"
      title="Check the pin"
      message={`It may be ${formatDistance(doubtM)} from the litter.`}
    />
  );
}
