import type { Feature } from '../services';

export const membership: Feature = {};
