import { foldText } from '@twinpicks/core';

const MOST_GENRES = 5;

/** The catalogue's genres, each with the words that name it in the dumps, as folded text. */
const GENRE_WORDS: Record<string, string> = {
  Action: 'action|martial arts|superhero(es)?',
  Adventure: 'adventures?|swashbuckler',
  Animation: 'animation|animated|anime',
  Art: '^art$|art history|painting|photography',
  Biography: '(auto)?biograph(y|ical)|memoirs?|biopic',
  Business: 'business|economics|management',
  Classics: 'classics|classic literature',
  Comedy: '(tragi)?comed(y|ies)|sitcom|humou?r(ous)?|satire|satirical|parody',
  Comics: 'comics|comic books?|graphic novels?|manga',
  Contemporary: 'contemporary|literary fiction|fiction literary',
  Cooking: 'cooking|cookery|cookbooks?',
  Crime: 'crime|gangster|heist|police procedural',
  Documentary: 'documentary|docuseries',
  Drama: '(melo)?drama|tragedy|soap opera',
  Family: '^children$|childrens|^family$|family (film|television)|juvenile (fiction|literature)',
  Fantasy: 'fantasy|fairy tales?',
  'Film Noir': 'noir',
  History: 'historical|^history(?! and criticism)|period drama',
  Horror: 'horror|slasher|zombie|ghost stor(y|ies)',
  Music: 'music|musical|concert',
  Mystery: 'mystery|detective|whodunit',
  Nonfiction: 'non ?fiction|essays?',
  Philosophy: 'philosophy',
  Poetry: 'poetry|poems?',
  Psychology: 'psychology',
  Religion: 'religion|theology|spirituality',
  Romance: 'romance|romantic|love stor(y|ies)',
  Science: '^science$|popular science|physics|biology|astronomy',
  'Science Fiction': 'science fiction|sci fi|dystopian?|cyberpunk|space opera|alternate history',
  'Self-Help': 'self help|self actualization',
  Sport: 'sports?|boxing|football|baseball',
  Thriller: 'thrillers?|suspense|spy|espionage',
  Travel: 'travel(ogue)?(?<!time travel)',
  War: 'war(?<!cold war)',
  Western: '^westerns?$|western (film|stories|television|novel)|spaghetti western|fiction westerns',
  'Young Adult': 'young adult',
};

const PATTERNS = Object.entries(GENRE_WORDS).map(
  ([genre, words]) => [genre, new RegExp(`\\b(?:${words})\\b`)] as const,
);

/** The catalogue's genres that a dump's genres or subjects name, the most often named first. */
export function mapGenres(labels: string[], most = MOST_GENRES): string[] {
  const counts = new Map<string, number>();
  for (const label of labels.map(foldText)) {
    for (const [genre, pattern] of PATTERNS) {
      if (pattern.test(label)) counts.set(genre, (counts.get(genre) ?? 0) + 1);
    }
  }
  return [...counts.keys()].sort((a, b) => counts.get(b)! - counts.get(a)!).slice(0, most);
}
