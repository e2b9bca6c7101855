import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { Refusal } from './errors';
import { errorHandler } from './middleware/errorHandler';
import { requestLog } from './middleware/requestLog';
import { routes } from './routes';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxy);
  app.disable('etag');
  app.use(requestLog(context.logger), helmet());
  for (const { method, path, handler } of routes) {
    app[method](path, handler(context));
  }
  app.use(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
  app.use(errorHandler(context.logger));
  return app;
}
