import type * as Phone from './serverUrl';

export const serverUrl: typeof Phone.serverUrl = () => window.location.origin;
