import { updateReply, type Update } from '@tidyround/core';
import { api, CONTRIBUTION_TAGS } from '../lib/api';
import { unlessGone } from '../lib/failure';
import type { Thunk } from '../store/types';
import { updateDeleted, updateEdited } from './cache';

/** Dispatch it after patching the cache: only a reply asked for later replaces the patch. */
export const contributionsChanged = () => api.util.invalidateTags([...CONTRIBUTION_TAGS]);

export function editPosted(id: string, text: string): Thunk<Promise<Update>> {
  return async (dispatch, _, { client, stamp }) => {
    const reply = await client.request({ method: 'patch', url: `/updates/${id}`, data: { text } });
    const { update } = updateReply.parse(reply);
    dispatch(updateEdited({ update, at: stamp() }));
    dispatch(contributionsChanged());
    return update;
  };
}

/** After a 404 the server still refuses the id, so a request that arrives late cannot post it. */
export function deletePosted(id: string): Thunk {
  return async (dispatch, _, { client, stamp }) => {
    await client.request({ method: 'delete', url: `/updates/${id}` }).catch(unlessGone);
    dispatch(updateDeleted({ id, at: stamp() }));
    dispatch(contributionsChanged());
  };
}
