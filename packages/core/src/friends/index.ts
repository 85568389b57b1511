export * from './api';
export * from './comparison';
export * from './friendship';
export * from './people-api';
export * from './privacy';
export * from './shapes';
export * from './twin/score';
export * from './twin/taste';
