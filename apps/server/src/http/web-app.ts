import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webBuildFolder } from '../paths';
import { HttpError } from './errors';

export const hasWebBuild = (): boolean => existsSync(join(webBuildFolder, 'index.html'));

/** Serves the app's pages under /app, since the API owns the other paths. */
export async function webApp(app: FastifyInstance): Promise<void> {
  app.addHook('onRoute', route => {
    route.config = { ...route.config, isPublic: true };
    route.schema = { hide: true };
  });
  await app.register(helmet, {
    // TLS is the proxy's to demand: a phone on the same network uses plain HTTP.
    hsts: false,
    contentSecurityPolicy: {
      directives: { imgSrc: ["'self'", 'data:', 'blob:', 'https:'], upgradeInsecureRequests: null },
    },
  });
  await app.register(serveStatic, {
    root: webBuildFolder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      const hasHashedName = ['_expo', 'assets'].some(folder =>
        path.startsWith(join(webBuildFolder, folder) + sep),
      );
      response.setHeader(
        'cache-control',
        hasHashedName ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.get('/', (_, reply) => reply.redirect('/app'));
  app.get('/favicon.ico', (_, reply) => reply.sendFile('favicon.ico'));
  for (const folder of ['_expo', 'assets']) {
    app.get<{ Params: { '*': string } }>(`/${folder}/*`, (request, reply) =>
      reply.sendFile(`${folder}/${request.params['*']}`),
    );
  }
  for (const path of ['/app', '/app/*']) {
    app.get(path, (_, reply) => {
      if (hasWebBuild()) return reply.sendFile('index.html');
      throw new HttpError(404, 'not_found', 'The app is not built here. Run npm start.');
    });
  }
}
