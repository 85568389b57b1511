export * from './cardSource';
export * from './Deck';
export * from './SwipeTrail';
