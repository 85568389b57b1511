import { DarkTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { PALETTE, RADIUS } from '@/constants';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: RADIUS.badge,
  colors: {
    ...MD3DarkTheme.colors,
    primary: PALETTE.accent,
    onPrimary: PALETTE.ink,
    background: PALETTE.screen,
    onBackground: PALETTE.ink,
    surface: PALETTE.screen,
    onSurface: PALETTE.ink,
    surfaceVariant: PALETTE.card,
    onSurfaceVariant: PALETTE.soft,
    outline: PALETTE.faint,
    outlineVariant: PALETTE.control,
    error: PALETTE.alert,
    backdrop: PALETTE.scrim,
    elevation: {
      level0: 'transparent',
      level1: PALETTE.sheet,
      level2: PALETTE.card,
      level3: PALETTE.card,
      level4: PALETTE.card,
      level5: PALETTE.raised,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: PALETTE.accent,
    background: PALETTE.screen,
    card: PALETTE.screen,
    text: PALETTE.ink,
    border: PALETTE.control,
    notification: PALETTE.accent,
  },
};
