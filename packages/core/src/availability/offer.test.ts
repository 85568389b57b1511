import { expect, it } from 'vitest';
import { STREAMING_SERVICES } from '../accounts';
import { groupOffers, serviceKey } from './offer';

it('matches a service regardless of case and punctuation, and keeps different ones apart', () => {
  expect(serviceKey('DISNEY PLUS')).toBe(serviceKey('Disney+'));
  expect(serviceKey('bbc-i-player')).toBe(serviceKey('BBC iPlayer'));
  expect(serviceKey('Apple TV+')).toBe(serviceKey('Apple TV'));
  const names = new Set(Object.values(STREAMING_SERVICES).flat());
  expect(new Set([...names].map(serviceKey)).size).toBe(names.size);
});

it("groups the user's services by type, and names each other service once", () => {
  const offer = (service, type, isMine) => ({
    service,
    type,
    isMine,
    checkedAt: '',
    isSample: false,
  });
  const groups = groupOffers([
    offer('Sky Store', 'buy', false),
    offer('NOW', 'stream', true),
    offer('Sky Store', 'rent', false),
    offer('NOW', 'buy', true),
  ]);
  expect(groups).toEqual({
    mine: { stream: ['NOW'], rent: [], buy: ['NOW'] },
    elsewhere: [{ service: 'Sky Store', types: ['rent', 'buy'] }],
  });
});
