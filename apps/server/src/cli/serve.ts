import { refuseUnlessFree } from '../backup/restore';
import type { Config } from '../config';
import { hasWebBuild } from '../http/web-app';
import { OperatorError } from '../operator-error';
import { createServer, type Server } from '../server';
import { openControlChannel } from './control-channel';
import { taskRunner, type TaskRunner } from './operator-tasks';
import { runAlone } from './run-alone';

type Prepare = (server: Server) => Promise<void>;

async function listen(config: Config, prepare?: Prepare): Promise<Server> {
  const server = await createServer(config);
  await prepare?.(server);
  await server.app.listen({ port: config.PORT, host: config.HOST }).catch(async (error: Error) => {
    await server.close();
    throw new OperatorError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  await server.services.nightly.catchUp();
  return server;
}

function onShutdownSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  // npm passes on the signal that the terminal also sent, so it can come twice.
  const shutDown = (): void => void (closing ??= close().then(() => process.exit(0)));
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}

/** Serves until a signal comes. `prepare` runs before the first request is taken. */
export async function serve(config: Config, prepare?: Prepare): Promise<Server> {
  let server = await listen(config, prepare);
  let tasksUnderWay = 0;
  let isRestoring = false;

  const run: TaskRunner = async (task, onProgress) => {
    if (isRestoring || (task.kind === 'restore' && tasksUnderWay)) {
      throw new OperatorError(
        'Another task is under way, and a restore runs alone. Try again after it.',
      );
    }
    if (task.kind !== 'restore') {
      tasksUnderWay++;
      return taskRunner(server.services)(task, onProgress).finally(() => tasksUnderWay--);
    }
    await refuseUnlessFree(server.services.db, task.isReplacing);
    // Starting afresh is what empties every cache of the data that is replaced.
    isRestoring = true;
    await server.close();
    return runAlone(config)(task, onProgress).finally(async () => {
      server = await listen(config);
      isRestoring = false;
    });
  };
  const closeChannel = config.DATABASE_URL
    ? undefined
    : await openControlChannel(config.DATA_DIR, run);

  onShutdownSignal(async () => {
    server.services.log.info('shutting down');
    closeChannel?.();
    await server.close();
  });
  const what = hasWebBuild() ? 'Twin Picks' : "Twin Picks' API";
  process.stdout.write(`\n${what} is ready at ${config.PUBLIC_URL}\n\n`);
  return server;
}
