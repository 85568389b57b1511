import { beforeAll, describe, expect, it } from 'vitest';
import { offerLoads, offers } from '../availability/tables';
import { loadConfiguredCatalog } from '../catalog';
import { useTestServer } from '../testing/use-test-server';
import { askDeep, MEMBER } from './testing';

const server = useTestServer({ loadCatalog: loadConfiguredCatalog });
const streaming = new Set();
const ask = async question =>
  askDeep(await server.signUp(undefined, { ...MEMBER, services: ['Netflix'] }), question);

beforeAll(async () => {
  const { db, catalog } = server.services;
  const [load] = await db
    .insert(offerLoads)
    .values({ isComplete: true, isSample: false })
    .returning();
  const titles = catalog.ofType('movie').filter((_, at) => at % 7 === 0);
  for (const { id } of titles) streaming.add(id);
  const offer = {
    loadId: load.id,
    region: 'UK',
    service: 'Netflix',
    serviceKey: 'netflix',
  } as const;
  await db.insert(offers).values(
    titles.map(({ id }) => ({
      ...offer,
      titleId: id,
      type: 'stream' as const,
      checkedAt: new Date(),
    })),
  );
});

const is =
  (...genres) =>
  title =>
    genres.some(genre => title.genres.includes(genre));
const by = name => title => title.creators.includes(name);
const from = (first, last) => title => title.year >= first && title.year <= last;
const runs = (least, most) => title =>
  title.runtimeMinutes >= least && title.runtimeMinutes <= most;
const named = pattern => title => pattern.test(title.name);
const not = test => title => !test(title);
const ofType = type => title => title.mediaType === type;
const streams = title => streaming.has(title.id);

const QUESTIONS: [string, ...((title) => boolean)[]][] = [
  ['A funny film from the 90s under 100 minutes', is('Comedy'), from(1990, 1999), runs(1, 99)],
  ['Something like Alien but not horror', is('Science Fiction'), not(is('Horror'))],
  [
    "I'd like a thriller, nothing by Christopher Nolan",
    is('Thriller'),
    not(by('Christopher Nolan')),
  ],
  ['sci-fi or fantasy books under 300 pages', is('Science Fiction', 'Fantasy'), t => t.pages < 300],
  ['something like inception but shorter', runs(1, 147), not(named(/^Inception/))],
  ['no horror, war or crime please', not(is('Horror', 'War', 'Crime'))],
  ["I don't want a comedy. I have an hour and a half", not(is('Comedy')), runs(1, 90)],
  ["Nolan films I haven't seen", by('Christopher Nolan')],
  ["a show like Breaking Bad that's not too long", ofType('tv'), runs(1, 54)],
  ['books like Harry Potter but not Twilight', ofType('book'), not(named(/Twilight/))],
  [
    'A western made before 1970, at least two hours long',
    is('Western'),
    from(0, 1969),
    runs(120, 999),
  ],
  ['anything but romance, between 1995 and 2005', not(is('Romance')), from(1995, 2005)],
  ['Tarantino, not Pulp Fiction', by('Quentin Tarantino'), not(named(/Pulp/))],
  ['a drama, nothing like The Godfather', is('Drama'), not(is('Crime'))],
  ['a French thriller on my services', is('Thriller'), streams],
  ['a Stephen King novel from the eighties', by('Stephen King'), from(1980, 1989)],
  [
    'A romcom, no more than 1h45, released after 2000',
    is('Romance'),
    is('Comedy'),
    runs(1, 105),
    from(2001, 2100),
  ],
  ['late 70s horror', is('Horror'), from(1975, 1979)],
  [
    'animated movie not from the 2000s, not Toy Story',
    is('Animation'),
    not(from(2000, 2009)),
    not(named(/Toy/)),
  ],
  ["I don't like horror or anything longer than 2 hours", not(is('Horror')), runs(1, 120)],
  [
    'no films by Spielberg, an adventure from the 80s or 90s',
    not(by('Steven Spielberg')),
    from(1980, 1999),
  ],
  ['What comedy is on Netflix, 90-120 minutes?', is('Comedy'), streams, runs(90, 120)],
];

describe('questions about the starter catalogue', () => {
  it.each(QUESTIONS)('%s', async (question, ...constraints) => {
    const { items, answer } = await ask(question);
    expect(items.length).toBeGreaterThan(0);
    for (const { title } of items) {
      expect(answer).toContain(title.name);
      expect(
        constraints.map(keeps => keeps(title)),
        title.name,
      ).not.toContain(false);
    }
  });

  it('says what it understood, what it did not, and that nothing fits', async () => {
    expect(await ask('a western by Hayao Miyazaki for Sunday')).toMatchObject({
      understood: ['Films', 'Western', 'By Hayao Miyazaki'],
      unread: ['Sunday'],
      answer: expect.stringContaining('Nothing fits'),
      items: [],
    });
  });
});
