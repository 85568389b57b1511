import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { authenticate } from '../accounts/sessions';
import type { Feature, Services } from '../services';
import { sendError } from './error-handler';
import { notFound } from './errors';
import { Router } from './router';
import { compileSerializer, compileValidator } from './validation';
import { webApp } from './web-app';

const MAX_JSON_BYTES = 2 ** 20;

export interface RouteSummary {
  method: string;
  url: string;
  isPublic: boolean;
}

export interface HttpApp {
  app: FastifyInstance;
  routes: RouteSummary[];
}

export async function buildApp(services: Services, features: Feature[]): Promise<HttpApp> {
  const { config, db, log } = services;
  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own lines quote the URL, which can hold a token.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: sendError,
  });
  const routes: RouteSummary[] = [];

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('That route');
  });
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
  app.decorateRequest('session', null);
  app.addHook('onRoute', route => {
    routes.push({
      method: String(route.method),
      url: route.url,
      // Read late, as a plugin's own hook may still declare it.
      get isPublic() {
        return route.config?.isPublic ?? false;
      },
    });
  });
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    request.session = await authenticate(services, request.headers.authorization);
  });
  if (log.isLevelEnabled('debug')) {
    app.addHook(
      'onResponse',
      async ({ method, routeOptions, log }, { statusCode, elapsedTime }) => {
        log.debug({ method, route: routeOptions.url, statusCode, elapsedTime }, 'request');
      },
    );
  }

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Twin Picks', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  const open = { config: { isPublic: true } };
  app.get('/openapi.json', { ...open, schema: { hide: true } }, () => app.swagger());
  app.get(
    '/health',
    { ...open, schema: { summary: 'Answer 200 once able to serve' } },
    async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  );

  const router = new Router(app, services.limiter);
  for (const feature of features) feature.routes?.(router, services);
  await app.register(webApp);
  await app.ready();
  return { app, routes };
}
