import { useNavigation } from '@react-navigation/native';
import { isEditable } from '@tidyround/core';
import { useState } from 'react';
import { useDevice } from '../../device/context';
import { deleteQuestion } from '../../history/deletion';
import type { ShownUpdate } from '../../offline/shown';
import { useConfirm } from '../common/useConfirm';
import { useOutboxActions } from '../outbox/useOutboxActions';
import { useFailureToast, useToast } from '../common/useToast';
import { useUpdateCommands } from './useUpdate';

type Own = Pick<ShownUpdate, 'id' | 'created_at' | 'pending'>;

/** What an author can do with their own update, sent or not. */
export function useUpdateActions() {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const commands = useUpdateCommands();
  const { discard } = useOutboxActions();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = useFailureToast();
  const [busyId, setBusyId] = useState<string | null>(null);

  function canEdit(update: Own): boolean {
    return !!update.pending || isEditable(update, clock.now());
  }

  function edit(update: Own) {
    if (update.pending) navigation.navigate('OutboxEdit', { itemId: update.id });
    else navigation.navigate('EditUpdate', { updateId: update.id });
  }

  async function remove(update: Own) {
    if (update.pending) return discard(update.id);
    setBusyId(update.id);
    try {
      const effects = await commands.effectsOfDeleting(update.id);
      if (!(await confirm(deleteQuestion(effects)))) return;
      await commands.remove(update.id);
      toast('Update deleted');
    } catch (caught) {
      showFailure(caught);
    } finally {
      setBusyId(null);
    }
  }

  return { canEdit, edit, remove, isRemoving: (update: Own) => update.id === busyId };
}
