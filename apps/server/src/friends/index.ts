import type { Feature } from '../services';

export const friends: Feature = {};
