import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps scrolled content above the home indicator. A tab bar has its own. */
export function useBottomInset(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return hasTabBar ? 0 : insets.bottom;
}
