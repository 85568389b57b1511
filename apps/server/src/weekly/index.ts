import type { Feature } from '../services';

export const weekly: Feature = {};
