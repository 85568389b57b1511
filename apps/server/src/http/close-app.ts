import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5000;

/** Lets requests under way finish. Fastify alone would then wait out each browser's keep-alive. */
export async function closeApp(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close().finally(() => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}
