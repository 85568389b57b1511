import type { Feature } from '../services';

export const community: Feature = {};
