import type { Feature } from '../services';

export const feeds: Feature = {};
