/** No figure that everyone can see rests on fewer people. */
export const MIN_PEOPLE_FOR_PUBLIC_FIGURE = 5;

export const HIGH_AVERAGE = 7.5;
/** With fewer, a title of a high average is a Hidden Gem. */
export const MIN_RATINGS_FOR_BOARD = 20;
export const MIN_RATINGS_FOR_DEBATE = 10;

export const COMMUNITY_SECTIONS = ['board', 'hiddenGems', 'heatingUp', 'mostDebated'] as const;
export type CommunitySection = (typeof COMMUNITY_SECTIONS)[number];

export const COMMUNITY_SECTION_SIZE = 30;
