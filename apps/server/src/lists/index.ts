import type { Feature } from '../services';

export const lists: Feature = {};
