import { membershipApi, type Membership } from '@twinpicks/core';
import { useEffect, useRef } from 'react';
import { useApiMutation, useApiQuery, type Loaded } from '@/hooks/api';
import { confirm, toast } from '@/store/overlays';
import { refreshLibraryQueries } from '@/store/queryClient';
import { updateSessionUser } from '@/store/session';
import { formatDate } from '@/utils/wording';

type Change = 'purchase' | 'restore' | 'cancel';

interface MembershipControls {
  query: Loaded<Membership>;
  underWay: Change | undefined;
  purchase: (tierId: string) => void;
  restore: () => void;
  cancel: () => Promise<void>;
}

export function useMembership(): MembershipControls {
  const query = useApiQuery(membershipApi.read, {}, { ignoresLibrary: true });
  const { data, error, isFetching } = query;
  useEffect(() => {
    // Only a reply of this visit: one from the cache may hold an older profile.
    if (data && !isFetching && !error) updateSessionUser(data.user);
  }, [data, error, isFetching]);

  const accept = (reply: Membership, message: string): void => {
    query.setData(reply);
    updateSessionUser(reply.user);
    // What members alone get, such as the weekly pick, loads now.
    refreshLibraryQueries();
    toast(message);
  };
  const changes = {
    purchase: useApiMutation(membershipApi.purchase, {
      onSuccess: reply =>
        accept(reply, data?.subscription ? 'Membership updated' : "You're a member"),
    }),
    restore: useApiMutation(membershipApi.restore, {
      onSuccess: reply =>
        accept(reply, reply.subscription ? 'Membership restored' : 'No membership to restore'),
    }),
    cancel: useApiMutation(membershipApi.cancel, {
      onSuccess: reply => accept(reply, 'Renewal cancelled'),
    }),
  };

  // A second tap can arrive before the button is drawn as busy.
  const isBuying = useRef(false);

  return {
    query,
    underWay: (Object.keys(changes) as Change[]).find(name => changes[name].isPending),
    purchase(tierId) {
      if (isBuying.current) return;
      isBuying.current = true;
      const onSettled = (): void => void (isBuying.current = false);
      changes.purchase.mutate({ body: { tierId } }, { onSettled });
    },
    restore: () => changes.restore.mutate({}),
    async cancel() {
      const until = data?.subscription?.activeUntil;
      const isSure = await confirm({
        title: 'Cancel your membership?',
        message: until && `You keep Deep mode and the weekly pick until ${formatDate(until)}.`,
        confirmLabel: 'Cancel membership',
        cancelLabel: 'Keep it',
      });
      if (isSure) changes.cancel.mutate({});
    },
  };
}
