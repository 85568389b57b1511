import mapValues from 'lodash/mapValues';
import { create } from 'twrnc';
import { PALETTE, RADIUS, SPACE, TOUCH_TARGET } from '@/constants';

const inPixels = (scale: Record<string, number>): Record<string, string> =>
  mapValues(scale, points => `${points}px`);

/** Tailwind's classes, plus the tokens: `bg-card`, `text-soft`, `p-md`, `rounded-panel`, `h-touch`. */
export const tw = create({
  theme: {
    extend: {
      colors: PALETTE,
      spacing: inPixels({ ...SPACE, touch: TOUCH_TARGET }),
      borderRadius: inPixels(RADIUS),
      minHeight: inPixels({ touch: TOUCH_TARGET }),
      minWidth: inPixels({ touch: TOUCH_TARGET }),
    },
  },
});
