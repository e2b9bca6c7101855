import type { ScreenProps } from '../../navigation/routes';
import { toCandidates } from '../../places/candidates';
import { useOutbox, useOutboxItem } from '../outbox/useOutbox';
import { useFailureToast } from '../common/useToast';

/** A report that the server held back because spots stand within 25 m, and its two ways on. */
export function useDuplicateChoice({ route, navigation }: ScreenProps<'DuplicateChoice'>) {
  const { itemId } = route.params;
  const item = useOutboxItem(itemId);
  const { joinSpot, keepSeparate } = useOutbox();
  const showFailure = useFailureToast();

  async function endOn(spotId: string, stored: Promise<unknown>) {
    try {
      await stored;
    } catch (caught) {
      return showFailure(caught);
    }
    if (navigation.isFocused()) navigation.popTo('SpotDetail', { spotId });
  }

  if (item?.state !== 'choice' || !item.place) return null;
  return {
    report: item,
    point: item.place,
    matches: toCandidates(item.matches, item.place),
    join: (spotId: string) => endOn(spotId, joinSpot(itemId, spotId)),
    keepSeparate: () => endOn(itemId, keepSeparate(itemId)),
  };
}
