import { useCallback, useEffect, useMemo, useState } from 'react';
import { restartRequest } from '../../lib/api';
import { toFailure, type ApiFailure } from '../../lib/failure';

/** Something read from the server. `data` and `error` are both set when a refresh has failed. */
export interface Loadable<Data> {
  data: Data | undefined;
  error?: ApiFailure;
  isFetching: boolean;
  refetch(): unknown;
  /** When the server last confirmed `data`, in milliseconds. */
  fetchedAt?: number;
}

export interface Paging {
  hasMore: boolean;
  loadMore(): unknown;
}

export type Paged<Item> = Loadable<Item[]> & Paging;

interface QueryResult<Reply> {
  currentData?: Reply;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  requestId?: string;
  refetch(): unknown;
}

interface PagesResult<Page> extends QueryResult<{ pages: Page[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** A Retry during a slow call must start a new request, not wait for the one that hangs. */
async function askAgain({ isUninitialized, isFetching, requestId, refetch }: QueryResult<unknown>) {
  if (isUninitialized) return;
  if (isFetching && requestId) restartRequest(requestId);
  await refetch();
}

export function toLoadable<Reply>(result: QueryResult<Reply>): Loadable<Reply>;
export function toLoadable<Reply, Data>(
  result: QueryResult<Reply>,
  pick: (reply: Reply) => Data,
): Loadable<Data>;
export function toLoadable<Reply>(
  result: QueryResult<Reply>,
  pick: (reply: Reply) => unknown = reply => reply,
): Loadable<unknown> {
  return {
    data: result.currentData === undefined ? undefined : pick(result.currentData),
    error: result.error ? toFailure(result.error) : undefined,
    isFetching: result.isFetching,
    fetchedAt: result.fulfilledTimeStamp,
    refetch: () => askAgain(result),
  };
}

export function usePaging({
  hasNextPage,
  isFetching,
  isFetchingNextPage,
  fetchNextPage,
}: PagesResult<unknown>): Paging {
  const [wanted, setWanted] = useState(false);
  // The end of a list can be reached while it refreshes, when no further page may be asked for.
  useEffect(() => {
    if (!wanted || isFetching) return;
    setWanted(false);
    if (hasNextPage) fetchNextPage();
  }, [wanted, isFetching, hasNextPage, fetchNextPage]);
  const loadMore = useCallback(() => setWanted(true), []);
  return { hasMore: hasNextPage, loadMore: hasNextPage && !isFetchingNextPage ? loadMore : noMore };
}

function noMore() {}

/** Joins the pages of an endpoint declared with `pagedQuery`. `field` names their array. */
export function usePaged<Field extends string, Page extends Record<Field, unknown[]>>(
  result: PagesResult<Page>,
  field: Field,
): Paged<Page[Field][number]> {
  const pages = result.currentData?.pages;
  const data = useMemo(() => pages?.flatMap(page => page[field]), [pages, field]);
  return { ...toLoadable(result), ...usePaging(result), data };
}
