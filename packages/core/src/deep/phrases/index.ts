import { STREAMING_SERVICES } from '../../accounts';
import { foldText } from '../../catalog';
import type { Wish } from '../wish';
import { opening, textOf, wordCount, type Word } from '../words';
import { ERA_PHRASES } from './eras';
import { GENRE_PHRASES } from './genres';
import { LENGTH_PHRASES } from './lengths';
import type { Phrase, PhraseContext } from './phrase';

function servicesWish(service?: string): Wish {
  return {
    kind: 'services',
    label: `streaming on ${service ?? 'your services'}`,
    services: service ? [service] : undefined,
    test: () => undefined,
  };
}

const SHORT_NAMES: Record<string, string> = {
  'Prime Video': '(?:amazon )?prime(?: video)?|amazon',
  'BBC iPlayer': '(?:bbc )?iplayer',
  'HBO Max': 'hbo(?: max)?',
  NOW: 'now tv',
};

const SERVICE_PHRASES: Phrase[] = [
  [
    opening(
      '(?:my|our) (?:own )?(?:streaming )?(?:services?|subscriptions?|platforms?|apps|streamers)|' +
        '(?:services?|platforms?) (?:i|we) (?:already )?(?:have|pay for|subscribe to)|' +
        'stream(?:s|ing|able)?(?! (?:it )?on )',
    ),
    () => servicesWish(),
  ],
  ...[...new Set(Object.values(STREAMING_SERVICES).flat())].map((name): Phrase => [
    opening(`(?:${SHORT_NAMES[name] ?? foldText(name)})(?: plus)?`),
    () => servicesWish(name),
  ]),
];

const PHRASES = [...LENGTH_PHRASES, ...ERA_PHRASES, ...GENRE_PHRASES, ...SERVICE_PHRASES];

/** A wish, and how many words it took. */
export interface Found {
  wish: Wish;
  length: number;
}

/** The length, era, genre or service that `words` open with. */
export function readPhrase(words: readonly Word[], context: PhraseContext): Found | undefined {
  const text = textOf(words);
  for (const [pattern, read] of PHRASES) {
    const match = pattern.exec(text);
    if (match) return { wish: read(match.slice(1), context), length: wordCount(match[0]) };
  }
  return undefined;
}
