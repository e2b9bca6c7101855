import { DetailsStep } from '../components/newSpot/DetailsStep';
import { PlaceStep } from '../components/newSpot/PlaceStep';
import { useNewSpot } from '../hooks/newSpot/useNewSpot';
import type { ScreenProps } from '../navigation/routes';

export function NewSpotScreen(props: ScreenProps<'NewSpot'>) {
  const flow = useNewSpot(props);
  if (flow.step === 'details') return <DetailsStep flow={flow} />;
  return <PlaceStep flow={flow} around={props.route.params?.around} />;
}
