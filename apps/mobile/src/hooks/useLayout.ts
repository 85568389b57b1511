import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_APP_WIDTH } from '@/constants';

export const HasFooterContext = createContext(false);

/** Use in place of the window's width. */
export function useAppWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_APP_WIDTH);
}

/** Undefined outside the tabs. */
export function useTabBarHeight(): number | undefined {
  return useContext(BottomTabBarHeightContext);
}

/** The room to leave at the bottom for the tab bar or the home bar, unless a footer already has. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  return useContext(HasFooterContext) ? 0 : (tabBarHeight ?? bottom);
}
