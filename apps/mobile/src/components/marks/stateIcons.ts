import type { MarkState } from '@twinpicks/core';
import type { IconName } from '../basics/AppIcon';

export const STATE_ICONS: Record<MarkState, IconName> = {
  watched: 'checkmark-done',
  watchlist: 'bookmark',
  watching: 'play',
  reading: 'book',
  skipped: 'close',
};
