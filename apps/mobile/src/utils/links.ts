export const HOME_PATH = '/app';
export const APP_SCHEME = 'twinpicks://';

const ORIGIN = /^(https?:\/\/[^/?#]*|exps?:\/\/[^/?#]*(\/--)?|twinpicks:\/\/)/i;

export interface Link {
  /** Under `/app`, with its query string. */
  path: string;
  signInToken?: string;
}

/** Reads the app's own scheme, Expo Go's, and a web address alike. */
export function readLink(url: string): Link {
  const rest = url.replace(ORIGIN, '').replace(/^\/*(app(?=[/?#]|$))?\/*/, '');
  if (/^sign-in\/?([?#]|$)/.test(rest)) {
    return { path: HOME_PATH, signInToken: /[?#&]token=([\w-]+)/.exec(rest)?.[1] };
  }
  const page = rest.replace(/#.*/, '');
  return { path: /^[^?]/.test(page) ? `${HOME_PATH}/${page}` : HOME_PATH };
}
