export * from './api';
export * from './friendship';
export * from './privacy';
