import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Resolves false where the clipboard refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

/** Opens the system's share sheet. Resolves false where there is none, as in most desktop browsers. */
export function shareLink(message: string, url: string): Promise<boolean> {
  // Android shares only the message, so the link goes inside it.
  return Share.share({ message: `${message} ${url}` }).then(
    () => true,
    // A browser rejects when the user closes its sheet.
    (error: Error) => error.name === 'AbortError',
  );
}
