import type { MarkState } from '@twinpicks/core';
import type { IconName } from '../basics/Icon';

export const STATE_ICONS: Record<MarkState, IconName> = {
  watched: 'checkmark-done',
  watchlist: 'bookmark',
  watching: 'play',
  reading: 'book',
  skipped: 'close',
};
