import type { PhotoSize } from '@tidyround/core';
import { api } from '../lib/api';
import { GONE, toFailure } from '../lib/failure';
import { selectReachable } from '../store/connection';
import type { AppDispatch, Thunk } from '../store/types';
import { PHOTO_CACHE_BYTES, trimPhotoCache } from './photoFiles';

/** `photo` is a server's photo key, or a file name in the outbox folder. */
interface PhotoRequest {
  photo: string;
  size: PhotoSize;
}

const SIZES = ['thumb', 'full'] as const;

const isFileName = (photo: string) => photo.includes('.');
const cacheName = (key: string, size: PhotoSize) => `${key}.${size}.jpg`;

function findLocal({ photo, size }: PhotoRequest): Thunk<Promise<string | null>> {
  return async (_, __, { files }) =>
    isFileName(photo)
      ? files.uriOf('outbox', photo)
      : ((await files.uriOf('cache', cacheName(photo, size))) ??
        files.uriOf('cache', cacheName(photo, 'full')));
}

/** A 404 also removes the cached copies. */
function askServer({ photo, size }: PhotoRequest, method: 'get' | 'head') {
  const thunk: Thunk<Promise<ArrayBuffer>> = async (_, __, { client, files }) => {
    const params = size === 'thumb' ? { size } : {};
    const url = `/photos/${photo}`;
    try {
      return await client.request({ method, url, params, responseType: 'arraybuffer' });
    } catch (caught) {
      if (toFailure(caught).status !== 404) throw caught;
      await Promise.all(SIZES.map(each => files.remove('cache', cacheName(photo, each))));
      throw GONE;
    }
  };
  return thunk;
}

/** A local URI for the photo, which is downloaded first if need be. */
export function loadPhoto(request: PhotoRequest): Thunk<Promise<string>> {
  return async (dispatch, _, { files }) => {
    const { photo, size } = request;
    let uri = await dispatch(findLocal(request));
    if (!uri && !isFileName(photo)) {
      const bytes = await dispatch(askServer(request, 'get'));
      if (size === 'full') await trimPhotoCache(files, PHOTO_CACHE_BYTES - bytes.byteLength);
      await files.write('cache', cacheName(photo, size), bytes);
      uri = await dispatch(findLocal(request));
    }
    if (!uri) throw GONE;
    return uri;
  };
}

/** A cached photo shows at once, and is taken down if the server turns out to have hidden it. */
function showPhoto(request: PhotoRequest): Thunk<Promise<string>> {
  return async (dispatch, getState) => {
    const cached = await dispatch(findLocal(request));
    if (!cached) return dispatch(loadPhoto(request));
    if (!isFileName(request.photo) && selectReachable(getState())) {
      const reload = { subscribe: false, forceRefetch: true };
      dispatch(askServer(request, 'head')).catch(failure => {
        if (failure === GONE) void dispatch(photosApi.endpoints.photo.initiate(request, reload));
      });
    }
    return cached;
  };
}

export const photosApi = api.injectEndpoints({
  endpoints: build => ({
    photo: build.query<string, PhotoRequest>({
      queryFn: (request, call) =>
        (call.dispatch as AppDispatch)(showPhoto(request)).then(
          data => ({ data }),
          caught => ({ error: toFailure(caught) }),
        ),
    }),
  }),
});

/** Moves a sent photo into the cache, so that it stays on screen and is never downloaded. */
export function cacheOwnPhoto(fileName: string, key: string): Thunk {
  return async (dispatch, _, { files }) => {
    async function move() {
      const from = await files.uriOf('outbox', fileName);
      if (from) await files.keep(from, 'cache', cacheName(key, 'full'));
      await files.remove('outbox', fileName);
      return files.uriOf('cache', cacheName(key, 'full'));
    }
    const value = await move().catch(() => null);
    if (!value) return;
    const entries = SIZES.map(
      size => ({ endpointName: 'photo', arg: { photo: key, size }, value }) as const,
    );
    dispatch(photosApi.util.upsertQueryEntries(entries));
  };
}
