import { listInWords } from '../../recs';
import type { Wish } from '../wish';
import { opening } from '../words';
import { LAST_OLD_YEAR, yearsWish } from './eras';
import type { Phrase } from './phrase';

export function genreWish(genres: string[], joiner: 'and' | 'or' = 'or'): Wish {
  return {
    kind: 'genre',
    label: listInWords(genres, joiner),
    test(title) {
      const has = (genre: string): boolean => title.genres.includes(genre);
      if (!title.genres.length) return undefined;
      return joiner === 'and' ? genres.every(has) : genres.some(has);
    },
  };
}

const WAYS_TO_SAY: Record<string, string> = {
  'Science Fiction': 'science fiction|sci ?fi|sf|space opera|cyberpunk|dystopian|futuristic',
  'Film Noir': '(?:film |neo )?noirs?',
  'Young Adult': 'young adult|ya',
  'Self-Help': 'self (?:help|improvement)',
  Nonfiction: 'non ?fiction|factual',
  Action: 'action(?: packed)?',
  Adventure: 'adventures?',
  Animation: 'animations?|animated|anime|cartoons?',
  Biography: 'biograph(?:y|ies|ical)|biopics?|memoirs?|autobiograph(?:y|ies)',
  Comedy:
    'comed(?:y|ies|ic)|funny|funnier|hilarious|laughs?|humou?r(?:ous)?|sitcoms?|light ?hearted',
  Comics: 'comics|graphic novels?|manga',
  Cooking: 'cook ?books?|cookery',
  Crime: 'crime|gangsters?|mafia',
  Documentary: 'documentar(?:y|ies)|docs?|docuseries',
  Drama: 'dramas?|dramatic',
  Family: 'family friendly|family|kids?|childrens?',
  Fantasy: 'fantas(?:y|ies)',
  History: 'history|historical(?: fiction)?|period',
  Horror: 'horrors?|scary|scarier|creepy|spooky|frightening|terrifying|slashers?',
  Music: 'musicals?|music',
  Mystery: 'myster(?:y|ies)|whodunn?its?|detective',
  Philosophy: 'philosophy',
  Poetry: 'poetry|poems',
  Romance: 'romances?|romantic|love stor(?:y|ies)',
  Sport: 'sports?',
  Thriller: 'thrillers?|thrilling|suspense(?:ful)?|tense',
  War: 'war(?:time)?',
  Western: 'westerns?|cowboys?',
};

export const GENRE_PHRASES: Phrase[] = [
  [opening('rom ?coms?|romantic comed(?:y|ies)'), () => genreWish(['Romance', 'Comedy'], 'and')],
  [opening('dramed(?:y|ies)'), () => genreWish(['Comedy', 'Drama'], 'and')],
  [
    opening('(?:based on a )?true stor(?:y|ies)'),
    () => genreWish(['Biography', 'History', 'Documentary', 'Nonfiction']),
  ],
  [
    opening('classics?'),
    (_, { mediaType }) =>
      mediaType === 'book' ? genreWish(['Classics']) : yearsWish(-Infinity, LAST_OLD_YEAR),
  ],
  ...Object.entries(WAYS_TO_SAY).map(([genre, ways]): Phrase => [
    opening(ways),
    () => genreWish([genre]),
  ]),
];
