import type { Feature } from '../services';

export const shares: Feature = {};
