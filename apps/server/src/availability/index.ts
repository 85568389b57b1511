import type { Feature } from '../services';

export const availability: Feature = {};
