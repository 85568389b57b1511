export { DOUBT } from './match';
export type { Hints, Match, MatchQuery, OutsideIds, Reading, ReadingMatch } from './match';
export { type Matcher, openMatcher } from './matcher';
