import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

export function webApp(folder: string): Router {
  const files = expressStaticGzip(folder, {
    index: false,
    serveStatic: {
      index: false,
      redirect: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router()
    .get(['/', '/app{/*screen}'], (request, _response, next) => {
      request.url = '/index.html';
      next();
    })
    .get('/{*file}', files);
}
