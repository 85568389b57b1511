import type { Title } from '@twinpicks/core';
import type { CardContent } from '../titles/PosterCard';
import { QuickAdd } from './QuickAdd';

/** A title as the catalogue knows it, with its quick-add button. */
export function catalogCard(title: Title): CardContent {
  return {
    title,
    rating: title.averageRating,
    caption: title.creators[0],
    corner: <QuickAdd title={title} />,
  };
}
