import type { Feature } from '../services';

export const circles: Feature = {};
