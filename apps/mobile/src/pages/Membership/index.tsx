import type { Membership, MembershipTier } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ErrorState,
  PinnedAction,
  RetryBanner,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components';
import { tw } from '@/styles';
import { Benefits } from './Benefits';
import { TierPicker } from './TierPicker';
import { useMembership } from './useMembership';

/** Undefined where buying this tier would change nothing. */
function purchaseLabel({ subscription }: Membership, tier: MembershipTier): string | undefined {
  if (!subscription) return `Join for ${tier.price} a month`;
  if (!subscription.renews) return `Resume for ${tier.price} a month`;
  return tier.id === subscription.tierId ? undefined : `Switch to ${tier.price} a month`;
}

export function MembershipPage(): ReactElement {
  const { query, underWay, purchase, restore, cancel } = useMembership();
  const [chosenId, setChosenId] = useState<string>();
  const { data: membership, error, refetch } = query;
  if (!membership) {
    return (
      <Screen title="Membership">
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonGroup style={tw`gap-md`}>
            <SkeletonBlock style={tw`h-14 w-2/3`} />
            <SkeletonBlock style={tw`h-36`} />
            <SkeletonBlock style={tw`h-28`} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  const { tiers, subscription, takesPayment } = membership;
  const tier = tiers.find(({ id }) => id === (chosenId ?? subscription?.tierId)) ?? tiers[0];
  const label = tier && purchaseLabel(membership, tier);
  const footer = label && (
    <PinnedAction
      label={label}
      onPress={() => purchase(tier.id)}
      isBusy={underWay === 'purchase'}
      isDisabled={underWay !== undefined}
    />
  );
  return (
    <Screen title="Membership" footer={footer} onRefresh={refetch}>
      <RetryBanner error={error} onRetry={refetch} />
      <Benefits membership={membership} />
      {!takesPayment && <Banner message="No payment is taken, now or on renewal." />}
      <TierPicker
        tiers={tiers}
        chosenId={tier?.id}
        currentId={subscription?.tierId}
        onChoose={setChosenId}
      />
      {subscription?.renews && (
        <Button
          isSmall
          kind="danger"
          label="Cancel membership"
          onPress={() => void cancel()}
          isBusy={underWay === 'cancel'}
          isDisabled={underWay !== undefined}
        />
      )}
      <Button
        isSmall
        kind="quiet"
        label="Restore purchase"
        onPress={restore}
        isBusy={underWay === 'restore'}
        isDisabled={underWay !== undefined}
      />
    </Screen>
  );
}
