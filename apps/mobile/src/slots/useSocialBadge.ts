/** The count on the Social tab. */
export function useSocialBadge(): number {
  return 0;
}
