import type { Config } from '../config';
import { hasWebBuild } from '../http/web-app';
import { OperatorError } from '../operator-error';
import { createServer, type Server } from '../server';

function closeOnSignal(server: Server): void {
  let isClosing = false;
  const shutDown = (): void => {
    // npm passes on the signal that the terminal also sent.
    if (isClosing) return;
    isClosing = true;
    server.services.log.info('shutting down');
    void server.close().then(() => process.exit(0));
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}

/** `prepare` runs before the first request is taken. */
export async function serve(
  config: Config,
  prepare?: (server: Server) => Promise<void>,
): Promise<Server> {
  const server = await createServer(config);
  await prepare?.(server);
  await server.app.listen({ port: config.PORT, host: config.HOST }).catch(async (error: Error) => {
    await server.close();
    throw new OperatorError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  closeOnSignal(server);
  await server.services.nightly.catchUp();
  const what = hasWebBuild() ? 'Twin Picks' : "Twin Picks' API";
  process.stdout.write(`\n${what} is ready at ${config.PUBLIC_URL}\n\n`);
  return server;
}
