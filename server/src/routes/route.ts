import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context';
import { type Access, type AccessRule, admit, type UserAt } from '../middleware/access';
import { checked, readJson } from '../middleware/input';
import { Answer } from './answers';

interface Contract<Level extends Access, Params, Query, Body, Reply> extends AccessRule<Level> {
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Describes a multipart body, which the handler reads itself. */
  form?: z.ZodType;
  reply?: z.ZodType<Reply>;
  /** JSON when left out. */
  replyType?: 'image/jpeg' | 'text/html';
  /** The statuses of success, the usual one first. Left out: 200 with a reply, 204 without. */
  statuses?: [number, ...number[]];
  /** The route's own refusals, for the OpenAPI file: `{ 409: ['guild_full'] }`. */
  refusals?: Record<number, string[]>;
}

interface Call<Level extends Access, Params, Query, Body> {
  context: Context;
  user: UserAt[Level];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface Route extends Contract<Access, unknown, unknown, unknown, unknown> {
  statuses: [number, ...number[]];
  handler(context: Context): RequestHandler;
}

/** One declaration drives Express, the access check, input parsing and the OpenAPI file. */
export function route<Level extends Access, Params, Query, Body, Reply = void>({
  handle,
  ...contract
}: Contract<Level, Params, Query, Body, Reply> & {
  handle(call: Call<Level, Params, Query, Body>): Promise<NoInfer<Reply | Answer<Reply>>>;
}): Route {
  const { params, query, body, reply, statuses = [reply ? 200 : 204] } = contract;
  return {
    ...contract,
    statuses,
    handler: context => async (request, response) => {
      const user = await admit(context, contract, request);
      const result = await handle({
        context,
        user,
        params: params && checked(params, request.params, 'path'),
        query: query && checked(query, request.query, 'query'),
        body: body && checked(body, await readJson(request, response), 'body'),
        request,
        response,
      } as Call<Level, Params, Query, Body>);
      const answer = result instanceof Answer ? result : new Answer(result);
      response
        .status(answer.status ?? statuses[0])
        .type(contract.replyType ?? 'application/json')
        .set('Cache-Control', 'no-store')
        .send(answer.body);
    },
  };
}
