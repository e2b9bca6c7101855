import { blocksReply, type Person } from '@tidyround/core';
import { useCallback, useEffect } from 'react';
import { moderationApi } from '../../lib/moderation';
import { useAppDispatch } from '../../store/hooks';
import { toLoadable, type Loadable } from '../common/loadable';
import { useStoredValue } from '../common/useStoredValue';
import { useFailureToast, useToast } from '../common/useToast';

/** The list is kept on the phone, so that blocked people stay folded away without signal. */
function useStoredBlocks() {
  return useStoredValue('blocked-users', blocksReply.shape.users);
}

export function useBlocks() {
  const [users] = useStoredBlocks();
  const isBlocked = useCallback(
    (userId: string | null | undefined) => users?.some(user => user.id === userId) ?? false,
    [users],
  );
  return { isBlocked };
}

/** Reads the list from the server, and keeps the phone's copy the same. */
export function useBlockedUsers(): Loadable<Person[]> {
  const [stored, store] = useStoredBlocks();
  const query = toLoadable(moderationApi.useBlocksQuery(), reply => reply.users);
  useEffect(() => {
    if (query.data) void store(query.data);
  }, [query.data, store]);
  return { ...query, data: query.data ?? stored };
}

export function useBlockCommand() {
  const [send, { isLoading: busy }] = moderationApi.useSetBlockedMutation();
  const toast = useToast();
  const showFailure = useFailureToast();
  const dispatch = useAppDispatch();
  const [stored = [], store] = useStoredBlocks();

  /** The signal may not last until the list has been read again. */
  function showChange(person: Person, blocked: boolean) {
    const changed = (users: Person[]) => [
      ...(blocked ? [person] : []),
      ...users.filter(user => user.id !== person.id),
    ];
    void store(changed(stored));
    dispatch(
      moderationApi.util.updateQueryData('blocks', undefined, reply => {
        reply.users = changed(reply.users);
      }),
    );
  }

  /** Says how it went in a toast, and resolves true if it worked. */
  async function setBlocked({ id, username }: Person, blocked: boolean) {
    const { error } = await send({ userId: id, blocked });
    if (error) {
      showFailure(error);
      return false;
    }
    showChange({ id, username }, blocked);
    toast(`${blocked ? 'Blocked' : 'Unblocked'} ${username}`);
    return true;
  }

  return { setBlocked, busy };
}
