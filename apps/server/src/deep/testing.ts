import { setTimeout as sleep } from 'node:timers/promises';
import { deepApi, type DeepAnswer } from '@twinpicks/core';
import type { ApiClient } from '../testing/api-client';

export const MEMBER = { memberUntil: new Date('2999-01-01') };

export async function pollAnswer(user: ApiClient, id: string): Promise<DeepAnswer> {
  for (;;) {
    const answer = await user.call(deepApi.answer, { params: { id } });
    if (answer.status !== 'pending') return answer;
    await sleep(20);
  }
}

export async function askDeep(user: ApiClient, question: string): Promise<DeepAnswer> {
  return pollAnswer(user, (await user.call(deepApi.ask, { body: { question } })).id);
}
