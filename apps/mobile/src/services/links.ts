import { Linking } from 'react-native';

/** Reports the link that opened the app, before resolving, and each later one. */
export async function watchLinks(listener: (url: string) => void): Promise<void> {
  Linking.addEventListener('url', ({ url }) => listener(url));
  const first = await Linking.getInitialURL().catch(() => null);
  if (first) listener(first);
}

/** Takes the last page, or a token, out of a browser's address bar. A phone has none. */
export function resetAddress(): void {}
