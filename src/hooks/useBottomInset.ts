import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Height of whatever covers the bottom of the screen: the floating tab bar, or the home indicator. */
export function useBottomInset(): number {
  const safeAreaInsets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? safeAreaInsets.bottom;
}
