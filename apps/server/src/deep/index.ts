import type { Feature } from '../services';

export const deep: Feature = {};
