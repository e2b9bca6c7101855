import { skipToken } from '@reduxjs/toolkit/query';
import type { DeletionEffects } from '@tidyround/core';
import { useMemo } from 'react';
import { updatesApi } from '../../lib/updates';
import { discard, edit } from '../../offline/commands';
import { selectItem } from '../../offline/outbox';
import { entryOf, selectAuthor, type ShownUpdate } from '../../offline/shown';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Thunk } from '../../store/types';
import { toLoadable, type Loadable } from '../common/loadable';
import { useOutboxItem } from '../outbox/useOutbox';

/** A posted update or a pending one. */
export function useUpdate(id: string): Loadable<ShownUpdate> {
  const item = useOutboxItem(id);
  const author = useAppSelector(selectAuthor);
  const query = updatesApi.useUpdateQuery(item ? skipToken : id);
  const pending = useMemo(() => item && entryOf(item, author), [item, author]);
  return { ...toLoadable(query), data: pending ?? query.currentData?.update };
}

function effectsOfDeleting(id: string): Thunk<Promise<DeletionEffects>> {
  return async (dispatch, getState) => {
    const item = selectItem(getState(), id);
    if (item) return { points_lost: 0, status_becomes: null, spot_deleted: item.place !== null };
    const once = { subscribe: false, forceRefetch: true };
    return dispatch(updatesApi.endpoints.deletionEffects.initiate(id, once)).unwrap();
  };
}

/** These need a connection, unless the update is still in the outbox. */
export function useUpdateCommands() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      editText: (id: string, text: string) => dispatch(edit(id, { text })),
      remove: (id: string) => dispatch(discard(id)),
      effectsOfDeleting: (id: string) => dispatch(effectsOfDeleting(id)),
    }),
    [dispatch],
  );
}
