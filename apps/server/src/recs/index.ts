import type { Feature } from '../services';

export const recs: Feature = {};
