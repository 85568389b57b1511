export * from './themes';
export * from './tw';
