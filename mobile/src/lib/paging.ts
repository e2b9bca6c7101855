import type { EndpointBuilder } from '@reduxjs/toolkit/query';
import { withAskedAt, type Asked, type BaseQuery, type Tag } from './api';
import type { ApiRequest } from './client';

export interface CursorPage {
  next_cursor: string | null;
}

export function pageRequest(request: ApiRequest, cursor: string | null): ApiRequest {
  return { ...request, params: { ...request.params, cursor } };
}

/** Declares an endpoint whose pages follow one another by `cursor` and `next_cursor`. */
export function pagedQuery<Page extends CursorPage, Arg>(
  build: EndpointBuilder<BaseQuery, Tag, 'api'>,
  endpoint: { query(arg: Arg, cursor: string | null): ApiRequest; providesTags: readonly Tag[] },
) {
  return build.infiniteQuery<Page & Asked, Arg, string | null>({
    query: ({ queryArg, pageParam }) => pageRequest(endpoint.query(queryArg, pageParam), pageParam),
    transformResponse: withAskedAt<Page>,
    providesTags: endpoint.providesTags,
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next_cursor },
  });
}
