import {
  createApi,
  type BaseQueryFn,
  type EndpointDefinitions,
  type RootState,
} from '@reduxjs/toolkit/query/react';
import type { ApiRequest, Client } from './client';
import { toFailure, type ApiFailure } from './failure';

/** Everything that a posted, edited, deleted, hidden or restored update can change. */
export const CONTRIBUTION_TAGS = ['Me', 'Spots', 'Updates', 'Stats', 'Rankings', 'Guild'] as const;

const TAGS = [...CONTRIBUTION_TAGS, 'Saved', 'Blocks', 'Moderation'] as const;
export type Tag = (typeof TAGS)[number];

const FRESH_FOR_S = 30;

export interface ApiContext {
  client: Client;
  /** The time in milliseconds, later on every call. */
  stamp(): number;
}

/** A reply holds every write that was acknowledged before `askedAt`, and may lack later ones. */
export interface Asked {
  askedAt: number;
}

type ApiState = RootState<EndpointDefinitions, Tag, 'api'>;

export type BaseQuery = BaseQueryFn<ApiRequest, unknown, ApiFailure, object, Asked>;

const attempts = new Map<string, AbortController>();

/** Drops a query's request that is under way, and sends it afresh. */
export function restartRequest(requestId: string): void {
  attempts.get(requestId)?.abort();
}

const baseQuery: BaseQuery = async (request, call, options) => {
  const { client, stamp } = call.extra as ApiContext;
  const { queries } = (call.getState() as ApiState).api;
  const requestId = queries[call.queryCacheKey ?? '']?.requestId ?? '';
  const attempt = new AbortController();
  call.signal.addEventListener('abort', () => attempt.abort());
  attempts.set(requestId, attempt);

  const meta = { askedAt: stamp() };
  const result = await client.request({ ...request, signal: attempt.signal }).then(
    data => ({ data, meta }),
    caught => ({ error: toFailure(caught), meta }),
  );
  attempts.delete(requestId);
  const wasRestarted = attempt.signal.aborted && !call.signal.aborted;
  return wasRestarted ? baseQuery(request, call, options) : result;
};

/** A `transformResponse` that notes on the reply when it was asked for. */
export function withAskedAt<Reply>(reply: Reply, meta: Asked | undefined): Reply & Asked {
  return { ...reply, askedAt: meta?.askedAt ?? 0 };
}

/** Each resource adds its endpoints in its own module. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_FOR_S,
  endpoints: () => ({}),
});
