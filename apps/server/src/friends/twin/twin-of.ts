import { overallTwin, twinInHub, type Twin } from '@twinpicks/core';
import type { Shelf } from './shelf';

const scores = new WeakMap<Shelf, WeakMap<Shelf, Twin>>();

function score(mine: Shelf, theirs: Shelf): Twin {
  const hubs = {
    movie: twinInHub(mine.movie.taste, theirs.movie.taste),
    tv: twinInHub(mine.tv.taste, theirs.tv.taste),
    book: twinInHub(mine.book.taste, theirs.book.taste),
  };
  const all = Object.values(hubs);
  const overall = overallTwin(all);
  const counted = overall === null ? all : all.filter(hub => hub.percent !== null);
  return { overall, shared: counted.reduce((sum, hub) => sum + hub.shared, 0), hubs };
}

/** Remembered for as long as both shelves are current. */
export function twinOf(mine: Shelf, theirs: Shelf): Twin {
  if (!scores.has(mine)) scores.set(mine, new WeakMap());
  const known = scores.get(mine)!;
  if (!known.has(theirs)) known.set(theirs, score(mine, theirs));
  return known.get(theirs)!;
}
