import { accountsApi } from '@twinpicks/core';
import { useEffect } from 'react';
import { updateSessionUser } from '@/store/session';
import { useApiQuery } from './api';

/** Keeps the cached user current. `refreshQueries(accountsApi.me)` asks for it again. */
export function useFreshUser(): void {
  const { data, updatedAt } = useApiQuery(accountsApi.me, {}, { ignoresLibrary: true });
  useEffect(() => {
    if (data) updateSessionUser(data);
  }, [data, updatedAt]);
}
