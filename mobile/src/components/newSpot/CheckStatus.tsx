import { DUPLICATE_RADIUS_M } from '@tidyround/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import type { PlaceCheck } from '../../hooks/newSpot/usePlaceCheck';
import { Banner } from '../common/Banner';

/** How far the search for duplicates has got. Nobody has to wait for it: it runs again on sending. */
export function CheckStatus({ check: { around, matches } }: { check: PlaceCheck }) {
  if (around.error && !around.isFetching) {
    const cause = around.error.code === 'offline' ? 'No connection.' : 'The search failed.';
    return (
      <Banner
        icon={CloudOff}
        message={`${cause} Your report is checked for duplicates when it is sent.`}
      />
    );
  }
  if (matches.length > 0) return null;
  return around.isFetching ? (
    <Banner icon={Search} message={`Looking for spots within ${DUPLICATE_RADIUS_M} m…`} />
  ) : (
    <Banner icon={CircleCheck} message={`No spot within ${DUPLICATE_RADIUS_M} m of your pin.`} />
  );
}
