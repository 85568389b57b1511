import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { libraryApi } from '@twinpicks/core';
import { expect, it, onTestFinished } from 'vitest';
import { stamp } from '../testing/api-client';
import { ServerProcess, until } from '../testing/process';
import { scratchProcess } from '../testing/scratch-process';

it('loses and doubles nothing when killed while a queue replays', async () => {
  const { server } = await scratchProcess();
  const user = await server.signUp('replayer');
  const edits = Array.from({ length: 150 }, (_, at) => ({
    params: { titleId: `movie:${(at % 60) + 1}` },
    body: { ...stamp(), rating: (at % 7) + 1, source: 'swipe' },
  }));
  const ratingsAfter = count =>
    new Map(edits.slice(0, count).map(edit => [edit.params.titleId, edit.body.rating]));
  const stored = async () =>
    new Map((await user.allMarks()).map(mark => [mark.titleId, mark.rating]));

  let acknowledged = 0;
  const replay = async () => {
    for (; acknowledged < edits.length; acknowledged++)
      await user.call(libraryApi.putMark, edits[acknowledged]);
  };
  for (const killAfter of [20, 70]) {
    const cutOff = replay().catch(() => undefined);
    await until('progress', () => acknowledged >= killAfter);
    await server.stop('SIGKILL');
    await cutOff;
    await server.start();
    // The edit in flight may have committed without its reply.
    expect([ratingsAfter(acknowledged), ratingsAfter(acknowledged + 1)]).toContainEqual(
      await stored(),
    );
  }
  await replay();
  await user.call(libraryApi.putMark, edits[0]);
  expect(await stored()).toEqual(ratingsAfter(edits.length));
});

it('refuses a second server on its folder, and shuts down cleanly', async () => {
  const { server, settings } = await scratchProcess(null);
  const second = new ServerProcess(settings);
  onTestFinished(() => second.stop());
  await expect(second.start()).rejects.toThrow(/DATA_DIR .* is in use by another server/);
  expect(await second.stop()).toBe(1);
  await server.signUp('still-served');
  expect(await server.stop('SIGTERM')).toBe(0);
});

it('answers a request under way at shutdown, and then ends its connection', async () => {
  const { server } = await scratchProcess();
  const socket = connect(new URL(server.origin).port, '127.0.0.1');
  const body = '{"email":"late@example.org"}';
  const head = `POST /auth/magic HTTP/1.1\r\nhost: x\r\nexpect: 100-continue\r\ncontent-type: application/json`;
  socket.write(`${head}\r\ncontent-length: ${body.length}\r\n\r\n`);
  await once(socket, 'readable');
  const stopped = server.stop('SIGTERM');
  await until('shutdown', () => server.output.includes('shutting down'));
  socket.write(body);
  expect(await text(socket)).toContain('202 Accepted');
  expect(await stopped).toBe(0);
}, 60_000);

it('stops at a bad setting, and names it', async () => {
  const server = new ServerProcess({ DATA_DIR: 'unused', SMTP_URL: 'nonsense' });
  await expect(server.start()).rejects.toThrow('Bad setting SMTP_URL');
});
