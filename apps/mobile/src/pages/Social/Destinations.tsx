import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, CountBadge, AppIcon, Tappable, type IconName } from '@/components';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnreadShares } from '@/hooks/useShares';
import { tw } from '@/styles';

interface TileProps {
  icon: IconName;
  label: string;
  count?: number;
  onPress: () => void;
}

function Tile({ icon, label, count = 0, onPress }: TileProps): ReactElement {
  return (
    <Tappable
      aria-label={count ? `${label}, ${count} new` : label}
      onPress={onPress}
      style={tw`min-h-14 flex-1 flex-row items-center gap-sm rounded-panel bg-card px-md py-sm`}
    >
      <AppIcon name={icon} size={22} tone="alert" />
      <AppText isBold style={tw`flex-1`}>
        {label}
      </AppText>
      <CountBadge count={count} />
    </Tappable>
  );
}

export function Destinations(): ReactElement {
  const navigation = useAppNavigation();
  const unread = useUnreadShares();
  return (
    <View style={tw`flex-row gap-sm px-md`}>
      <Tile icon="mail" label="Inbox" count={unread} onPress={() => navigation.navigate('Inbox')} />
      <Tile icon="people" label="Group pick" onPress={() => navigation.navigate('GroupPick')} />
    </View>
  );
}
