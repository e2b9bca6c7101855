import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseAway } from '../db/failures';
import { InvalidRequest, LimitReached, Refusal } from '../errors';

function asRefusal(error: Error, logger: Logger): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof URIError) {
    return new InvalidRequest('path', 'This holds a broken percent escape');
  }
  if (isDatabaseAway(error)) {
    logger.warn({ err: error }, 'The database is away');
    return new Refusal(503, 'database_unavailable', 'The server is busy. Try again in a moment.');
  }
  logger.error({ err: error }, 'A request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function errorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const refusal = asRefusal(error, logger);
    if (refusal instanceof LimitReached) {
      response.set('Retry-After', String(refusal.retryAfterS));
    }
    const { status, code, message, extra } = refusal;
    // A cached 404 would outlast a restore.
    response.set('Cache-Control', 'no-store');
    response.status(status).json({ error: { code, message }, ...extra });
  };
}
