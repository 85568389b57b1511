import {
  formatCount,
  HIGH_AVERAGE,
  MIN_PEOPLE_FOR_PUBLIC_FIGURE as FEW,
  MIN_RATINGS_FOR_BOARD as MANY,
  MIN_RATINGS_FOR_DEBATE,
  type CommunitySection,
  type CommunityStat,
} from '@twinpicks/core';

interface SectionWording {
  title: string;
  detail: string;
  /** `one` is "film", "show" or "book". */
  waitingFor: (one: string) => string;
  captionOf?: (stat: CommunityStat) => string;
}

export const SECTION_WORDING: Record<CommunitySection, SectionWording> = {
  board: {
    title: 'Board',
    detail: 'The highest rated here',
    waitingFor: one => `Waiting for a ${one} that averages ${HIGH_AVERAGE} from ${MANY} ratings.`,
  },
  hiddenGems: {
    title: 'Hidden Gems',
    detail: 'Loved by the few who found them',
    waitingFor: one =>
      `Waiting for a ${one} that averages ${HIGH_AVERAGE} from ${FEW} to ${MANY - 1} ratings.`,
  },
  heatingUp: {
    title: 'Heating Up',
    detail: 'The most places risen since last week',
    waitingFor: one =>
      `Waiting for a ${one} with ${FEW} ratings to rise from one week to the next.`,
    captionOf: ({ deltaRank }) => `up ${formatCount(deltaRank)}`,
  },
  mostDebated: {
    title: 'Most Debated',
    detail: 'Where opinions divide',
    waitingFor: one => `Waiting for a ${one} that ${MIN_RATINGS_FOR_DEBATE} people disagree on.`,
    captionOf: ({ ratingStdDev }) => `spread ±${ratingStdDev.toFixed(1)}`,
  },
};
