import { rankApi, RECENT_MATCHUPS } from '@twinpicks/core';
import isEqual from 'lodash/isEqual';
import { callApi, type CallOptions } from '@/services/api';
import type { Replica } from './Replica';

export function pullMatchups(replica: Replica, options: CallOptions): Promise<void> {
  return replica.inTurn(async () => {
    const page = await callApi(rankApi.matchups, { query: { limit: RECENT_MATCHUPS } }, options);
    const recent = page.items.map(({ id, winnerId, loserId }) => ({ id, winnerId, loserId }));
    if (isEqual(recent, replica.confirmed.library.matchups)) return;
    replica.change(({ library }) => {
      library.matchups = recent;
    });
  });
}
