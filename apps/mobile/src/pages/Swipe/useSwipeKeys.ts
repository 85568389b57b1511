import type { Verdict } from '@/store/deck';

export interface SwipeKeys {
  onSwipe: (verdict: Verdict) => void;
  onUndo: () => void;
}

/** Only a browser has arrow keys. */
export const useSwipeKeys: (keys: SwipeKeys) => void = () => undefined;
