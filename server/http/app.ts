import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Services } from '@/server/services';
import { ApiError } from './api-error';
import { errorReply } from './error-reply';
import type { Route } from './route';
import { webApp } from './web-app';

/** The web app reads its own recordings and resized photos through blob: and data: addresses. */
const OWN_MEDIA = ["'self'", 'blob:', 'data:'];

const securityHeaders = helmet({
  contentSecurityPolicy: {
    // Upgrading requests would blank the app when it is served over plain HTTP on a home network.
    directives: { imgSrc: OWN_MEDIA, mediaSrc: OWN_MEDIA, connectSrc: OWN_MEDIA, upgradeInsecureRequests: null },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

/** Logs the route's pattern and nothing of the address, headers or body, any of which can hold personal data. */
const requestLog =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.on('close', () => {
      const ms = Math.round(performance.now() - start);
      log.info({ method: request.method, route: request.route?.path, status: response.statusCode, ms }, 'Request');
    });
    next();
  };

export function createApp(routes: Route[], services: Services, webFolder?: string): Express {
  const app = express();
  app.set('trust proxy', services.settings.TRUSTED_PROXIES).set('etag', false);
  // Any origin may call: the API takes a bearer token and no cookies, so another site's page gains nothing.
  app.use(
    requestLog(services.log),
    securityHeaders,
    cors({ maxAge: 7200, exposedHeaders: 'Retry-After' }),
    compression(),
  );
  for (const { method, path, serve } of routes) {
    app[method](path, (request, response) => serve(request, response.set('Cache-Control', 'no-store'), services));
  }
  if (webFolder) app.use(webApp(webFolder));
  app.use(() => {
    throw new ApiError('notFound', 'No such route.');
  });
  return app.use(errorReply(services.log));
}
