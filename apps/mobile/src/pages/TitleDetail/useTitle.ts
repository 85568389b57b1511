import { catalogApi, type Title, type TitleSummary } from '@twinpicks/core';
import { useApiQuery, type Loaded } from '@/hooks/api';
import { useStoredTitle } from '@/hooks/useLibrary';
import { openedTitle } from '@/store/openedTitles';

export type KnownTitle = TitleSummary & Partial<Title>;

const FRESH_MS = 5 * 60 * 1000;

/** The full record once it has loaded; until then, and offline, whatever the phone holds. */
export function useTitle(titleId: string): Omit<Loaded<KnownTitle>, 'setData'> {
  const loaded = useApiQuery(
    catalogApi.title,
    { params: { titleId } },
    { persist: true, ignoresLibrary: true, staleMs: FRESH_MS },
  );
  const stored = useStoredTitle(titleId);
  return { ...loaded, data: loaded.data ?? openedTitle(titleId) ?? stored };
}
