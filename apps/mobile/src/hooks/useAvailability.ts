import { availabilityApi, type EndpointReply } from '@twinpicks/core';
import { useApiQuery, type Loaded } from './api';
import { useUser } from './useUser';

/** The last reply stays on the phone, and is shown while a call is slow or has failed. */
export function useAvailability(
  titleId: string,
): Loaded<EndpointReply<typeof availabilityApi.ofTitle>> {
  const region = useUser().region ?? undefined;
  return useApiQuery(
    availabilityApi.ofTitle,
    { params: { titleId }, query: { region } },
    { persist: true, ignoresLibrary: true },
  );
}
