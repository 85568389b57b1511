import type { MediaType } from '@twinpicks/core';
import type { CatalogTitle } from '../../catalog/catalog-title';
import { makeTitle } from '../../testing/titles';
import { openMatcher, type Matcher } from './matcher';

type Row = [
  id: string,
  name: string,
  year: number,
  creator: string,
  popularity: number,
  more?: Partial<CatalogTitle>,
];

const ROWS: Row[] = [
  ['movie:heat', 'Heat', 1995, 'Michael Mann', 40_000, { externalIds: { imdb: 'tt0113277' } }],
  ['movie:heat-1972', 'Heat', 1972, 'Paul Morrissey', 60],
  ['movie:fargo', 'Fargo', 1996, 'Joel Coen', 50_000],
  ['movie:alien', 'Alien', 1979, 'Ridley Scott', 45_000],
  ['movie:aliens', 'Aliens', 1986, 'James Cameron', 38_000],
  ['movie:runner', 'Blade Runner', 1982, 'Ridley Scott', 42_000],
  ['movie:2049', 'Blade Runner 2049', 2017, 'Denis Villeneuve', 15_000],
  ['movie:1917', '1917', 2019, 'Sam Mendes', 9000],
  ['movie:fifty', '50/50', 2011, 'Jonathan Levine', 5000],
  ['movie:stand', 'Stand by Me', 1986, 'Rob Reiner', 25_000],
  ['movie:monkeys', '12 Monkeys', 1995, 'Terry Gilliam', 48_000],
  ['movie:dune-1984', 'Dune', 1984, 'David Lynch', 9000],
  ['movie:dune-2021', 'Dune', 2021, 'Denis Villeneuve', 12_000],
  ['movie:godfather', 'The Godfather', 1972, 'Francis Ford Coppola', 70_000],
  ['movie:rocky', 'Rocky', 1976, 'John G. Avildsen', 20_000],
  ['movie:rocky-4', 'Rocky IV', 1985, 'Sylvester Stallone', 7000],
  [
    'movie:amelie',
    'Amélie',
    2001,
    'Jean-Pierre Jeunet',
    39_000,
    { altNames: ["Le Fabuleux Destin d'Amélie Poulain"] },
  ],
  ['movie:shawshank', 'The Shawshank Redemption', 1994, 'Frank Darabont', 100_000],
  ['movie:nosferatu', 'Nosferatu', 1922, 'F. W. Murnau', 6000],
  ['movie:columbus', 'Columbus', 2017, 'Kogonada', 400],
  ['movie:columbus-circle', 'Columbus Circle', 2017, 'George Gallo', 9000],
  ['movie:enchanted', 'Enchanted', 2007, 'Kevin Lima', 8000],
  ['movie:april', 'Enchanted April', 1992, 'Mike Newell', 2500],
  ['movie:burn', 'Burn After Reading', 2008, 'Joel Coen', 14_000],
  ['movie:favourite', 'The Favourite', 2018, 'Yorgos Lanthimos', 4000],
  ['movie:planes', 'Planes', 2013, 'Klay Hall', 2000],
  ['movie:trains', 'Planes, Trains and Automobiles', 1987, 'John Hughes', 7000],
  ['tv:wire', 'The Wire', 2002, 'David Simon', 5000],
  ['tv:chernobyl', 'Chernobyl', 2019, 'Craig Mazin', 4000],
  ['tv:mirror', 'Black Mirror', 2011, 'Charlie Brooker', 6000],
  ['book:road', 'The Road', 2006, 'Cormac McCarthy', 500_000],
  [
    'book:dune',
    'Dune',
    1965,
    'Frank Herbert',
    600_000,
    { externalIds: { isbn13: '9780441013593' } },
  ],
  ['book:fire', 'Catching Fire', 2009, 'Suzanne Collins', 1_800_000],
  ['book:emma', 'Emma', 1815, 'Jane Austen', 450_000],
];

/** Namesakes, sequels and names that look like years, ratings or credits. */
export const TRICKY_TITLES = ROWS.map(([id, name, year, creator, popularity, more]) =>
  makeTitle(id, { name, year, creators: [creator], popularity, ...more }),
);

export function matcherOf(titles: CatalogTitle[]): Promise<Matcher> {
  const sorted = titles.toSorted((a, b) => b.popularity - a.popularity);
  return openMatcher({
    ofType: (type: MediaType) => sorted.filter(title => title.mediaType === type),
  });
}
