import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { InvalidRequest, Refusal } from '../errors';

const MAX_JSON_KB = 32;
const parseJson = promisify(express.json({ limit: `${MAX_JSON_KB}kb` }));

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? new Refusal(413, 'too_large', `A request can hold at most ${MAX_JSON_KB} KB of JSON.`)
      : new InvalidRequest('body', 'This is not a valid JSON object');
  });
  if (request.body === undefined) {
    throw new InvalidRequest('body', 'Send JSON, with Content-Type: application/json');
  }
  return request.body;
}

/** Parses one part of a request, or refuses it by the name of the first wrong field. */
export function checked<Value>(schema: z.ZodType<Value>, given: unknown, part: string): Value {
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new InvalidRequest(issue?.path.join('.') || part, issue?.message ?? 'This is not valid');
}
