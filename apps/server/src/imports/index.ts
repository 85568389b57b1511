import type { Feature } from '../services';

export const imports: Feature = {};
