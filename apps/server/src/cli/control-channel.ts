import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { hashSecret, newToken } from '../accounts/secrets';
import type { LoadProgress } from '../catalog';
import { OperatorError } from '../operator-error';
import type { OperatorTask, TaskRunner } from './operator-tasks';

// The embedded database takes one process, so a command hands its task to the server that holds
// it. The socket and its secret lie in a folder that only the server's own user can enter.

const LONGEST_SOCKET_PATH = 100;

interface Address {
  socketPath: string;
  secret: string;
}

type Message = { progress: LoadProgress } | { output: string } | { fault: string };

const controlFolder = (dataDir: string): string => join(dataDir, 'control');
const addressFile = (dataDir: string): string => join(controlFolder(dataDir), 'address.json');

async function answer(
  run: TaskRunner,
  incoming: IncomingMessage,
  reply: ServerResponse,
): Promise<void> {
  const send = (message: Message): boolean => reply.write(`${JSON.stringify(message)}\n`);
  try {
    send({
      output: await run((await json(incoming)) as OperatorTask, progress => send({ progress })),
    });
  } catch (error) {
    send({ fault: (error as Error).message });
  }
  reply.end();
}

/** Call while holding the folder's lock. Returns the function that closes the channel. */
export async function openControlChannel(dataDir: string, run: TaskRunner): Promise<() => void> {
  const folder = controlFolder(dataDir);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { mode: 0o700 });
  const isWindows = process.platform === 'win32';
  const fits = !isWindows && Buffer.byteLength(join(folder, 'socket')) <= LONGEST_SOCKET_PATH;
  const socketFolder = fits ? folder : mkdtempSync(join(tmpdir(), 'twinpicks-'));
  const socketPath = isWindows
    ? `\\\\.\\pipe\\${basename(socketFolder)}`
    : join(socketFolder, 'socket');
  const secret = newToken();
  const channel = createServer((incoming, reply) => {
    if (hashSecret(incoming.headers.authorization ?? '') === hashSecret(secret))
      void answer(run, incoming, reply);
    else reply.writeHead(403).end();
  });
  await once(channel.listen(socketPath), 'listening');
  writeFileSync(addressFile(dataDir), JSON.stringify({ socketPath, secret } satisfies Address), {
    mode: 0o600,
  });
  return () => {
    channel.close();
    for (const made of [folder, socketFolder]) rmSync(made, { recursive: true, force: true });
  };
}

async function sendTask(dataDir: string, task: OperatorTask): Promise<IncomingMessage> {
  try {
    const { socketPath, secret } = JSON.parse(
      readFileSync(addressFile(dataDir), 'utf8'),
    ) as Address;
    const sent = request({
      socketPath,
      method: 'POST',
      headers: { authorization: secret },
      agent: false,
    });
    const [reply] = await once(sent.end(JSON.stringify(task)), 'response');
    return reply as IncomingMessage;
  } catch {
    throw new OperatorError(
      `DATA_DIR ${dataDir} is held by a server that is still starting, or by another command. Try again shortly.`,
    );
  }
}

export function runOnServer(dataDir: string): TaskRunner {
  return async (task, onProgress) => {
    for await (const line of createInterface({ input: await sendTask(dataDir, task) })) {
      const message = JSON.parse(line) as Message;
      if ('output' in message) return message.output;
      if ('fault' in message) throw new OperatorError(message.fault);
      onProgress(message.progress);
    }
    throw new OperatorError('The server stopped before the task was done. Run it again.');
  };
}
