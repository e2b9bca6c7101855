/** What a handler returns when its reply, with the route's first status, won't do. */
export class Answer<Body> {
  constructor(
    readonly body: Body | string,
    readonly status?: number,
  ) {}
}

/** For a route that declares several `statuses`. */
export function withStatus<Body>(status: number, body: Body): Answer<Body> {
  return new Answer(body, status);
}

/** JSON that is already text, as PostgreSQL built it. */
export function jsonText(text: string): Answer<never> {
  return new Answer<never>(text);
}
