import type { MarkState, TitleSummary } from '@twinpicks/core';
import { currentLibrary } from '@/store/library';
import { confirm } from '@/store/overlays';
import { MEDIA_WORDS } from '@/utils/wording';

async function mayChangeState(title: TitleSummary, next: MarkState | null): Promise<boolean> {
  if (next === 'watched' || currentLibrary().marks.get(title.id)?.state !== 'watched') return true;
  const { done } = MEDIA_WORDS[title.mediaType];
  return confirm({
    title: `No longer ${done}?`,
    message: `${title.name} will leave your ${done} titles. Its rating and rank are kept, in case you mark it ${done} again.`,
    confirmLabel: `Take out of ${done}`,
  });
}

/** Asks before a title leaves watched. Any other change of state is allowed at once. */
export function useLeaveWatched(): typeof mayChangeState {
  return mayChangeState;
}
