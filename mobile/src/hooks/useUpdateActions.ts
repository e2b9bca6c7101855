import { useNavigation } from '@react-navigation/native';
import { isEditable } from '@tidyround/core';
import { useState } from 'react';
import { useDevice } from '../device/context';
import { consequencesOf } from '../history/deletion';
import type { ShownUpdate } from '../offline/shown';
import { toFailure } from './loadable';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';
import { useUpdateCommands } from './useUpdate';

type Own = Pick<ShownUpdate, 'id' | 'created_at' | 'pending'>;

/** What an author can do with their own update, sent or not. */
export function useUpdateActions() {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const commands = useUpdateCommands();
  const confirm = useConfirm();
  const toast = useToast();
  const [busyId, setBusyId] = useState<string | null>(null);

  function canEdit(update: Own): boolean {
    return !!update.pending || isEditable(update, clock.now());
  }

  function edit(update: Own) {
    if (update.pending) navigation.navigate('OutboxEdit', { itemId: update.id });
    else navigation.navigate('EditUpdate', { updateId: update.id });
  }

  async function questionAbout(update: Own) {
    if (update.pending) {
      const message = 'It has not been sent, and will be gone from this phone.';
      return { title: 'Discard this report?', message, confirmLabel: 'Discard' };
    }
    const message = consequencesOf(await commands.effectsOfDeleting(update.id));
    return { title: 'Delete this update?', message, confirmLabel: 'Delete' };
  }

  async function remove(update: Own) {
    setBusyId(update.id);
    try {
      if (!(await confirm({ ...(await questionAbout(update)), destructive: true }))) return;
      await commands.remove(update.id);
      toast(update.pending ? 'Report discarded' : 'Update deleted');
    } catch (caught) {
      toast(toFailure(caught).message, 'error');
    } finally {
      setBusyId(null);
    }
  }

  return { canEdit, edit, remove, isRemoving: (update: Own) => update.id === busyId };
}
