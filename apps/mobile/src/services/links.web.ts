import { HOME_PATH } from '@/utils/links';
import type * as Phone from './links';

export const watchLinks: typeof Phone.watchLinks = async listener => {
  // A second sign-in link differs only in its fragment, so the page does not load again.
  window.addEventListener('hashchange', () => listener(window.location.href));
  listener(window.location.href);
};

export const resetAddress: typeof Phone.resetAddress = () =>
  window.history.replaceState(null, '', HOME_PATH);
