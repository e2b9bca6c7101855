import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The safe area's insets, less the bottom one where the tab bar already covers it. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return aboveTabs ? { ...insets, bottom: 0 } : insets;
}
