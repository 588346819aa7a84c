import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Context } from './context.ts';
import { handleError } from './http/error-handler.ts';
import { createNotFoundError } from './http/errors.ts';
import { routes } from './routes.ts';

interface AppOptions {
  trustedProxyCount: number;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export function createApp(context: Context, { trustedProxyCount, middleware = [] }: AppOptions): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);

  app.use(
    pinoHttp({
      logger: context.logger,
      // Headers and query strings carry tokens and search text.
      serializers: {
        req: (request: { method: string; url: string }) => ({
          method: request.method,
          path: request.url.split('?')[0],
        }),
        res: (response: { statusCode: number }) => ({ status: response.statusCode }),
      },
    }),
    helmet(),
    ...middleware,
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
    express.json({ limit: '1mb' }),
  );

  for (const { contract, respond } of routes) {
    const expressPath = contract.path.replaceAll(/{(\w+)}/g, ':$1');
    app[contract.method](expressPath, (request, response) => respond(context, request, response));
  }
  app.use((_request, _response, next) => next(createNotFoundError('page')));
  app.use(handleError);
  return app;
}
