import type { Title } from '../../catalog';
import type { TasteProfile } from './profile';

export function scoreTitle(profile: TasteProfile, title: Title): number {
  let genre = 0;
  for (const name of title.genres) genre += profile.genres.get(name) ?? 0;
  let creator = 0;
  for (const name of title.creators) creator += profile.creators.get(name) ?? 0;
  return (
    Math.log1p(title.popularity) +
    (2 * genre) / Math.sqrt(title.genres.length || 1) +
    Math.tanh(creator / 2)
  );
}
