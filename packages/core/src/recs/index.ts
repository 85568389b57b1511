export * from './taste/liking';
export * from './taste/profile';
export * from './taste/scorer';
export * from './variety';
