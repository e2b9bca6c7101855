import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { NewSpotFlow } from '../../hooks/newSpot/useNewSpot';
import { leftBehind } from '../../places/placeWords';
import { Banner } from '../common/Banner';

/** Says that this is an unfinished report from before, and warns if it is about another place. */
export function DraftBanner({ flow: { resumed, place, pin } }: { flow: NewSpotFlow }) {
  if (!resumed) return null;
  const away = leftBehind(place, pin.position);
  return (
    <Banner
      kind={away ? 'warning' : 'info'}
      icon={PencilLine}
      message={away ? `This draft is ${away} from you` : 'Your draft was kept'}
    />
  );
}
