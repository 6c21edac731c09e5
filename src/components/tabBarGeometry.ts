import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/dimensions';

/** Returns the distance from the window's bottom edge to the tab bar's. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the height that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const offset = useTabBarOffset();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTabs ? offset + sizes.tabBarHeight : offset;
}
