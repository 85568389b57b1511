import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextFriendship, relationSeenBy, type FriendAction, type Friendship } from './friendship';

const action = fc.constantFrom<FriendAction>('request', 'cancel', 'accept', 'decline', 'end');
const steps = fc.array(fc.tuple(action, fc.constantFrom('a', 'b')));

const play = (from: Friendship | null, moves: (readonly [FriendAction, string])[]) =>
  moves.reduce((pair, [move, actor]) => nextFriendship(pair, move, actor), from);
const by = (actor: string, actions: FriendAction[]) => actions.map(move => [move, actor] as const);

const holds = <Args>(property: fc.IProperty<Args>) =>
  fc.assert(property, { seed: 4, numRuns: 500 });

test('a friendship is mutual, and nobody makes one alone', () => {
  holds(
    fc.property(steps, fc.array(action), (history, alone) => {
      const pair = play(null, history);
      expect(relationSeenBy('a', pair) === 'friend').toBe(relationSeenBy('b', pair) === 'friend');
      const ended = nextFriendship(pair, 'end', 'b');
      expect(relationSeenBy('a', play(ended, by('a', alone)))).not.toBe('friend');
    }),
  );
});

test('a decline cannot be seen or worn down by the one who asked', () => {
  const asked = nextFriendship(null, 'request', 'a');
  const declined = nextFriendship(asked, 'decline', 'b');
  holds(
    fc.property(fc.array(action), tries => {
      const after = play(declined, by('a', tries));
      expect(relationSeenBy('b', after)).toBe('none');
      expect(relationSeenBy('a', after)).toBe(relationSeenBy('a', play(asked, by('a', tries))));
    }),
  );
});

test('two requests make a friendship, whatever came before', () => {
  holds(
    fc.property(steps, history => {
      const pair = play(null, [...history, ['request', 'a'], ['request', 'b']]);
      expect(pair).toMatchObject({ status: 'accepted', isWithdrawn: false });
    }),
  );
});
