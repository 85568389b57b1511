export const PALETTE = {
  screen: '#000000',
  card: '#1a1a1a',
  sheet: '#141414',
  raised: '#333333',
  control: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  accent: '#E50914',
  /** The accent as text or an error. The accent itself falls short of 4.5 on every ground. */
  alert: '#FF5A61',
  ink: '#ffffff',
  soft: '#aaaaaa',
  /** On black only. */
  faint: '#808080',
  gold: '#FFD700',
  good: '#46D369',
} as const;
export type Tone = keyof typeof PALETTE;

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { badge: 4, card: 8, panel: 12, sheet: 16 } as const;

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
} as const;

export const MOTION_MS = { quick: 200, normal: 300, slow: 500 } as const;

export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 60;
/** In a wide browser window the app keeps to a column this wide. */
export const MAX_APP_WIDTH = 520;
/** Width over height. */
export const POSTER_RATIO = 2 / 3;
