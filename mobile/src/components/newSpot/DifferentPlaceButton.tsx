import { Button } from '../common/Button';

/** Never the primary button: joining a history is the easier way. */
export function DifferentPlaceButton({ onPress }: { onPress(): unknown }) {
  return <Button variant="secondary" label="It's a different place" onPress={onPress} />;
}
