export * from './apiError';
export * from './callApi';
export * from './serverUrl';
