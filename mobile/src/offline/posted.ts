import { updateReply, type Update } from '@tidyround/core';
import { api, CONTRIBUTION_TAGS } from '../lib/api';
import { unlessGone } from '../lib/failure';
import { spotsApi } from '../lib/spots';
import { updatesApi } from '../lib/updates';
import type { Thunk } from '../store/types';
import { updateChanged } from './cache';
import { withEntry } from './steps';

/** Dispatch it after patching the cache: only a reply asked for later replaces the patch. */
export const contributionsChanged = () => api.util.invalidateTags([...CONTRIBUTION_TAGS]);

/** Shows an edit, or with null a deletion, without waiting for a refresh that may never come. */
function showChange(id: string, update: Update | null): Thunk<void> {
  function inPages({ pages }: { pages: { updates: Update[] }[] }) {
    for (const page of pages) page.updates = withEntry(page.updates, id, update);
  }

  return (dispatch, getState, { stamp }) => {
    dispatch(updateChanged({ id, update, at: stamp() }));
    dispatch(updatesApi.util.updateQueryData('myUpdates', undefined, inPages));
    if (update) dispatch(updatesApi.util.updateQueryData('update', id, () => ({ update })));
    for (const endpoint of ['spotHistory', 'spotPhotos'] as const) {
      for (const spotId of spotsApi.util.selectCachedArgsForQuery(getState(), endpoint)) {
        dispatch(spotsApi.util.updateQueryData(endpoint, spotId, inPages));
      }
    }
    dispatch(contributionsChanged());
  };
}

export function editPosted(id: string, text: string): Thunk<Promise<Update>> {
  return async (dispatch, _, { client }) => {
    const reply = await client.request({ method: 'patch', url: `/updates/${id}`, data: { text } });
    const { update } = updateReply.parse(reply);
    dispatch(showChange(id, update));
    return update;
  };
}

/** After a 404 the server still refuses the id, so a request that arrives late cannot post it. */
export function deletePosted(id: string): Thunk {
  return async (dispatch, _, { client }) => {
    await client.request({ method: 'delete', url: `/updates/${id}` }).catch(unlessGone);
    dispatch(showChange(id, null));
  };
}
