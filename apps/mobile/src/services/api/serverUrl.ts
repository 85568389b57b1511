/** The server's origin, with no closing slash. A phone build takes it from its environment. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and rebuild the app.");
  return url.replace(/\/+$/, '');
}
