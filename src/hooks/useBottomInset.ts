import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/**
 * Height of the floating tab bar and the gap below it. A measured height would arrive after the first frame and
 * move the "+" button during a tap.
 */
export function useTabBarInset(): number {
  return sizes.tabBar + Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the height of the floating tab bar or, without one, of the home indicator. */
export function useBottomInset(): number {
  const safeAreaInsets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isTab ? tabBarInset : safeAreaInsets.bottom;
}
