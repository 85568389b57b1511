import type { Feature } from '../services';

export const rank: Feature = {};
