export type { Match, MatchQuery, OutsideIds } from './match';
export { type Matcher, openMatcher } from './matcher';
