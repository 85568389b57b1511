export * from './api';
export * from './offer';
