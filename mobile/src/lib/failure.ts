import { errorReply, spotSchema, type Spot } from '@tidyround/core';
import type { AxiosResponse } from 'axios';
import { z } from 'zod';

/** Why something could not be done. A plain object, so that the store can hold it. */
export interface ApiFailure {
  /** Null when the server gave no answer. */
  status: number | null;
  code: string;
  /** Fit to show. */
  message: string;
  retryAfterS?: number;
  /** The matches of a `duplicate_spot` refusal. */
  spots?: Spot[];
  /** Of a `wrong_code` refusal. */
  attemptsLeft?: number;
}

export function localFailure(code: string, message: string): ApiFailure {
  return { status: null, code, message };
}

export const OFFLINE = localFailure('offline', 'No connection. Try again when you have signal.');

export const SIGNED_OUT = localFailure('signed_out', 'Sign in again to carry on.');

export const GONE: ApiFailure = {
  status: 404,
  code: 'not_found',
  message: 'This is no longer here.',
};

const refusalBody = errorReply.extend({
  spots: z.array(spotSchema).optional(),
  attempts_left: z.number().optional(),
});

export function failureOfReply({ status, data, headers }: AxiosResponse<unknown>): ApiFailure {
  const body = refusalBody.safeParse(data).data;
  return {
    status,
    code: body?.error.code ?? 'server_error',
    message: body?.error.message ?? 'The server had a problem. Try again in a moment.',
    retryAfterS: Number(headers['retry-after']) || undefined,
    spots: body?.spots,
    attemptsLeft: body?.attempts_left,
  };
}

function isFailure(caught: unknown): caught is ApiFailure {
  return typeof caught === 'object' && caught !== null && 'status' in caught && 'code' in caught;
}

export function toFailure(caught: unknown): ApiFailure {
  return isFailure(caught)
    ? caught
    : localFailure('unexpected', 'Something went wrong. Try again.');
}

/** A `catch` handler for which a 404 is no failure. */
export function unlessGone(caught: unknown): undefined {
  if (toFailure(caught).status !== GONE.status) throw caught;
}
