import type { FC } from 'react';

/** On the Hub, under the shortcuts. */
export const HubWeeklyPick: FC = () => null;
