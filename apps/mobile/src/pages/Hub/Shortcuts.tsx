import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, ButtonRow, AppIcon, Tappable } from '@/components';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles';

const TILES = [
  { page: 'Swipe', icon: 'layers', isMain: true },
  { page: 'Rank', icon: 'podium', isMain: false },
  { page: 'Recs', icon: 'sparkles', isMain: false },
] as const;

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={tw`gap-sm`}>
      <View style={tw`flex-row gap-sm`}>
        {TILES.map(({ page, icon, isMain }) => (
          <Tappable
            key={page}
            onPress={() => navigation.navigate(page)}
            style={tw.style('flex-1 rounded-panel p-3', isMain ? 'bg-accent' : 'bg-card')}
          >
            <AppIcon name={icon} />
            <AppText variant="section" style={tw`mt-3`}>
              {page}
            </AppText>
          </Tappable>
        ))}
      </View>
      <ButtonRow>
        <Button
          isSmall
          icon="download-outline"
          label="Import"
          onPress={() => navigation.navigate('Import')}
          style={tw`rounded-panel`}
        />
        <Button
          isSmall
          icon="telescope-outline"
          label="Deep mode"
          onPress={() => navigation.navigate('Deep')}
          style={tw`rounded-panel`}
        />
      </ButtonRow>
    </View>
  );
}
