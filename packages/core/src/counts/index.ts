/** A count as the app and the server write it, whatever the device's language: 12,000. */
export const formatCount = (count: number): string => count.toLocaleString('en');
