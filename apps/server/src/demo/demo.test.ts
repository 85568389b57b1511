import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { accountsApi, friendsApi, sharesApi } from '@twinpicks/core';
import { expect, it, onTestFinished } from 'vitest';
import { bundlePath } from '../paths';
import { ApiClient } from '../testing/api-client';
import { ServerProcess } from '../testing/process';
import { createScratchDatabase } from '../testing/scratch-database';

it('signs in to labelled samples with believable scores, away from the real data', async () => {
  const scratch = await createScratchDatabase(null);
  onTestFinished(scratch.remove);
  const home = scratch.settings.DATA_DIR;
  const settings = {
    HOME: home,
    XDG_DATA_HOME: home,
    LOCALAPPDATA: home,
    DATA_DIR: join(home, 'real'),
    DATABASE_URL: 'not to be read',
    SMTP_URL: 'not to be read',
  };
  const demo = new ServerProcess(settings, [process.execPath, bundlePath('main'), 'demo']);
  onTestFinished(() => demo.stop());
  await demo.start();
  const { token } = await demo.signInMail('sample_you@example.org');
  const signedIn = await new ApiClient(demo.origin).call(accountsApi.verifyLink, {
    body: { token },
  });
  const you = new ApiClient(demo.origin, signedIn.sessionToken);

  const { friends, incoming } = await you.call(friendsApi.list);
  const scores = Object.fromEntries(friends.map(friend => [friend.username, friend.overall]));
  expect([signedIn.user, ...friends, ...incoming].filter(person => !person.isSample)).toEqual([]);
  expect(Math.min(scores.sample_twin, scores.sample_harsh)).toBeGreaterThan(
    scores.sample_opposite + 30,
  );
  expect([incoming.length, (await you.call(sharesApi.unread)).count]).toEqual([2, 2]);
  expect(existsSync(settings.DATA_DIR)).toBe(false);

  await demo.stop();
  await demo.start();
  expect((await you.call(friendsApi.list)).friends).toEqual(friends);
});
