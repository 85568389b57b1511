import {
  describeWish,
  keepsWishes,
  learnTaste,
  readQuestion,
  type DeepProgress,
  type MediaType,
  type QuestionReading,
  type Wish,
} from '@twinpicks/core';
import type { UserRow } from '../accounts/tables';
import { streamingTitleIds } from '../availability/read-offers';
import type { CatalogTitle } from '../catalog/catalog-title';
import { audienceOf } from '../recs/audience/audience';
import { ownMarks } from '../recs/own-marks';
import type { TitlePick } from '../recs/picks';
import type { Services } from '../services';
import { citeTitles, NOTHING_FITS } from './answer-text';
import { chooseTitles, modelsOf } from './choose-titles';
import { openNameLookup } from './name-lookup';
import type { WebSearch } from './web-search';

/** How many unseen titles a search is asked for. */
const SEARCH_DEPTH = 3000;

const MEDIA_LABELS: Record<MediaType, string> = { movie: 'Films', tv: 'TV', book: 'Books' };

export interface Asking {
  user: UserRow;
  question: string;
  mediaType: MediaType;
  webSearch: WebSearch;
  /** Called as each step begins. */
  report(progress: Partial<DeepProgress>): Promise<void>;
}

function describe({ mediaType, wishes, unread }: QuestionReading): Partial<DeepProgress> {
  const understood = [MEDIA_LABELS[mediaType], ...wishes.map(describeWish)];
  return { understood: [...new Set(understood)], unread: [...new Set(unread)] };
}

function withoutGuesses(reading: QuestionReading): QuestionReading {
  return {
    ...reading,
    wishes: reading.wishes.filter(wish => !wish.guess),
    unread: [...reading.unread, ...reading.wishes.flatMap(wish => wish.guess ?? [])],
  };
}

function titlesKeeping(
  { catalog }: Services,
  ids: Iterable<string>,
  { mediaType, wishes }: QuestionReading,
): CatalogTitle[] {
  const modelIds = modelsOf(wishes).map(model => model.id);
  return [...new Set(Array.from(ids, id => catalog.get(id)))].filter(
    (title): title is CatalogTitle =>
      title?.mediaType === mediaType && !modelIds.includes(title.id) && keepsWishes(title, wishes),
  );
}

async function keepStreaming(
  services: Services,
  user: UserRow,
  found: CatalogTitle[],
  reading: QuestionReading,
): Promise<CatalogTitle[]> {
  const checks: { wish: Wish; ids: Set<string> }[] = [];
  for (const wish of reading.wishes.filter(({ kind }) => kind === 'services')) {
    const viewer = { region: user.region, services: wish.services ?? user.services };
    checks.push({ wish, ids: await streamingTitleIds(services.db, viewer) });
  }
  // What streams may be too little known for the search to have reached it.
  const wanted = checks.find(({ wish }) => !wish.isNegated);
  const titles = wanted ? titlesKeeping(services, wanted.ids, reading) : found;
  return titles.filter(({ id }) =>
    checks.every(({ wish, ids }) => ids.has(id) === !wish.isNegated),
  );
}

/** Works through a question's steps. */
export async function answerQuestion(
  services: Services,
  { user, question, mediaType, webSearch, report }: Asking,
): Promise<{ picks: TitlePick[]; answer: string; mediaType: MediaType }> {
  await report({ step: 'rankings' });
  const thisYear = services.clock.now().getUTCFullYear();
  let reading = readQuestion(question, await openNameLookup(services.catalog), {
    mediaType,
    thisYear,
  });
  const library = await services.libraries.of(user);
  const audience = await audienceOf(services, reading.mediaType);
  const taste = learnTaste(ownMarks(library), audience);
  const isUnseen = ({ id }: CatalogTitle): boolean =>
    (library.entries.get(id)?.mark.state ?? 'watchlist') === 'watchlist';

  await report({ step: 'searching', ...describe(reading) });
  const search = async (): Promise<CatalogTitle[]> => {
    const query = { question, mediaType: reading.mediaType, wishes: reading.wishes };
    const ids = await webSearch.search({ ...query, limit: SEARCH_DEPTH + taste.entries.length });
    return titlesKeeping(services, ids, reading);
  };
  let found = await search();
  if (!found.some(isUnseen) && reading.wishes.some(wish => wish.guess)) {
    reading = withoutGuesses(reading);
    found = await search();
  }

  await report({ step: 'availability', ...describe(reading) });
  const streaming = await keepStreaming(services, user, found, reading);
  const picks = chooseTitles(streaming.filter(isUnseen), reading.wishes, {
    taste,
    audience,
    userId: user.id,
  });
  const needsOwnServices = reading.wishes.some(wish => wish.kind === 'services' && !wish.services);

  function answer(): string {
    if (picks.length) return citeTitles(picks, reading.wishes.length > 0);
    if (streaming.length) return NOTHING_FITS.allMarked;
    if (!found.length) return NOTHING_FITS.noTitle;
    return needsOwnServices && !user.services.length
      ? NOTHING_FITS.noServices
      : NOTHING_FITS.noOffers;
  }
  return { picks, answer: answer(), mediaType: reading.mediaType };
}
