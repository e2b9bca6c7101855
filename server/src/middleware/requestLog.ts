import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL or the client: a query string can hold a position. */
export function requestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.once('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - started),
      });
    });
    next();
  };
}
