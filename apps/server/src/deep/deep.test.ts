import { deepApi } from '@twinpicks/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { useTestServer } from '../testing/use-test-server';
import { deepWith } from '.';
import { askDeep, MEMBER, pollAnswer } from './testing';

const search = vi.fn();
const server = useTestServer({
  settings: { LOG_LEVEL: 'silent' },
  features: { deep: deepWith(() => ({ searches: 'web', search })) },
});
const member = (fields = {}) => server.signUp(undefined, { ...MEMBER, ...fields });
const send = user => user.attempt(deepApi.ask, { body: { question: 'a comedy' } });
const left = async user => (await user.call(deepApi.overview)).questionsLeft;

beforeEach(() => {
  server.clock.set('2026-12-31T12:00:00Z');
  search.mockResolvedValue(['movie:1', 'movie:2', 'movie:8', 'tv:2', 'movie:unknown']);
});

describe('Deep mode', () => {
  it('cites only those of the search’s titles that fit and are unseen', async () => {
    const user = await member();
    await user.mark('movie:8');
    expect(await askDeep(user, 'a comedy')).toMatchObject({
      understood: ['Films', 'Comedy'],
      answer: 'Only Film 2 (1965) [1] fits.',
      items: [{ title: { id: 'movie:2' } }],
    });
  });

  it('shows the step that the job is in', async () => {
    const user = await member();
    let finish;
    search.mockReturnValue(new Promise(resolve => (finish = resolve)));
    const { id } = (await send(user)).body;
    await expect
      .poll(() => user.call(deepApi.answer, { params: { id } }), { timeout: 20_000 })
      .toMatchObject({ status: 'pending', step: 'searching' });
    finish([]);
    expect(await pollAnswer(user, id)).toMatchObject({ status: 'done', step: 'availability' });
  });

  it('refuses exactly one of eleven questions that arrive at once', async () => {
    const user = await member();
    const replies = await Promise.all(Array.from({ length: 11 }, () => send(user)));
    expect(replies.map(reply => reply.status).sort()).toEqual([...Array(10).fill(202), 429]);
  });

  it.each([
    ['UTC', '2027-01-01T00:00:00Z'],
    ['America/New_York', '2027-01-01T05:00:00Z'],
    ['Asia/Tokyo', '2026-12-31T15:00:00Z'],
  ])('starts a new day, and year, at midnight in %s', async (timeZone, midnight) => {
    const user = await member({ timeZone });
    for (let asked = 0; asked < 10; asked++) await askDeep(user, 'a comedy');
    server.clock.set(new Date(Date.parse(midnight) - 1));
    expect((await send(user)).status).toBe(429);
    server.clock.set(midnight);
    expect(await left(user)).toBe(10);
    expect((await askDeep(user, 'a comedy')).status).toBe('done');
  });

  it('charges no question for a failed job', async () => {
    const user = await member();
    search.mockRejectedValue(new Error('The search is down.'));
    expect((await askDeep(user, 'a comedy')).status).toBe('failed');
    expect(await left(user)).toBe(10);
  });

  it('is refused to a non-member and once a membership has ended', async () => {
    expect((await send(await server.signUp())).status).toBe(403);
    expect((await send(await member({ memberUntil: server.clock.now() }))).status).toBe(403);
  });

  it('shows a question to nobody else', async () => {
    const { id } = await askDeep(await member(), 'a comedy');
    await expect(pollAnswer(await member(), id)).rejects.toThrow('404');
  });
});
