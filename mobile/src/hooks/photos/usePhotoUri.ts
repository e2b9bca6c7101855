import { skipToken } from '@reduxjs/toolkit/query';
import type { PhotoSize } from '@tidyround/core';
import { photosApi } from '../../offline/photos';
import { toLoadable, type Loadable } from '../common/loadable';

/** A local URI for a server's photo key, or for a file name in the outbox folder. */
export function usePhotoUri(photo: string | null, size: PhotoSize): Loadable<string> {
  const uri = toLoadable(photosApi.usePhotoQuery(photo ? { photo, size } : skipToken));
  return uri.error ? { ...uri, data: undefined } : uri;
}
