import { isRefusedEdit, type OutboxItem } from '../../offline/item';
import { dependantsOf, selectItems } from '../../offline/outbox';
import { useAppDispatch } from '../../store/hooks';
import { countOf } from '../../text/counts';
import { useConfirm } from '../common/useConfirm';
import { useOutbox } from './useOutbox';
import { useFailureToast, useToast } from '../common/useToast';

function questionAbout(item: OutboxItem, items: readonly OutboxItem[]) {
  if (isRefusedEdit(item)) {
    return { title: 'Discard this edit?', message: 'The report is posted, and stays as it was.' };
  }
  const dependants = dependantsOf(item, items).length;
  const sentences = [
    item.delivery === 'unsent'
      ? 'It has not been sent, and will be gone from this phone.'
      : 'It may have reached the server already. If so, it will be deleted there too.',
    ...(dependants > 0 ? [`This also discards ${countOf(dependants, 'update')} to the spot.`] : []),
  ];
  return { title: 'Discard this report?', message: sentences.join(' ') };
}

/** Retry and Discard as buttons use them: each says by itself how it went. */
export function useOutboxActions() {
  const dispatch = useAppDispatch();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = useFailureToast();

  async function discard(id: string) {
    const items = dispatch((_, getState) => selectItems(getState()));
    const item = items.find(each => each.id === id);
    if (!item) return;
    const question = { ...questionAbout(item, items), confirmLabel: 'Discard', destructive: true };
    if (await confirm(question))
      await outbox.discard(id).then(() => toast('Discarded'), showFailure);
  }

  function retry(...ids: string[]) {
    return outbox.retry(...ids).then(isReachable => {
      if (!isReachable) toast('Still no connection. The app will keep trying.', 'warning');
    }, showFailure);
  }

  return { discard, retry };
}
