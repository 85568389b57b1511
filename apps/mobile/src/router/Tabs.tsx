import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon } from '@/components';
import { PALETTE, TAB_BAR_HEIGHT, TYPE } from '@/constants';
import { useRequestCount } from '@/hooks/useFriends';
import { useUnreadShares } from '@/hooks/useShares';
import { CommunityPage } from '@/pages/Community';
import { HubPage } from '@/pages/Hub';
import { ListsPage } from '@/pages/Lists';
import { SearchPage, type SearchParams } from '@/pages/Search';
import { SocialPage } from '@/pages/Social';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';

export const TABS = [
  { name: 'Hub', path: '', page: HubPage, icon: 'home' },
  { name: 'Search', path: 'search', page: SearchPage, icon: 'search' },
  { name: 'Lists', path: 'lists', page: ListsPage, icon: 'albums' },
  { name: 'Social', path: 'social', page: SocialPage, icon: 'people' },
  { name: 'Community', path: 'community', page: CommunityPage, icon: 'planet' },
] as const;

export type TabParams = Record<Exclude<(typeof TABS)[number]['name'], 'Search'>, undefined> & {
  Search: SearchParams;
};

const TabNavigation = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const socialCount = useRequestCount() + useUnreadShares();
  return (
    <TabNavigation.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: PALETTE.alert,
        tabBarInactiveTintColor: PALETTE.soft,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TYPE.caption,
          fontFamily: 'System',
          fontWeight: '500',
          marginHorizontal: -4,
          maxWidth: 80,
        },
        tabBarBadgeStyle: tw`bg-accent text-ink`,
        tabBarStyle: [
          tw`absolute border-control bg-transparent`,
          { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
        ],
        tabBarBackground: Frost,
      }}
    >
      {TABS.map(({ name, page, icon }) => {
        const count = name === 'Social' ? socialCount : 0;
        return (
          <TabNavigation.Screen
            key={name}
            name={name}
            component={page}
            options={{
              tabBarBadge: count || undefined,
              tabBarAccessibilityLabel: count ? countOf(count, `${name} update`) : name,
              tabBarIcon: ({ focused }) => (
                <AppIcon
                  name={focused ? icon : `${icon}-outline`}
                  tone={focused ? 'accent' : 'soft'}
                />
              ),
            }}
          />
        );
      })}
    </TabNavigation.Navigator>
  );
}

// Android's blur needs a target view around each screen, so its bar is tinted more darkly instead.
function Frost(): ReactElement {
  return (
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill}>
      <View style={tw.style('flex-1', Platform.OS === 'android' ? 'bg-black/90' : 'bg-scrim')} />
    </BlurView>
  );
}
