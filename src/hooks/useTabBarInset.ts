import { useContext } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';

/** Height of the tab bar, with its disc and the home indicator. Zero outside the tabs. */
export function useTabBarInset(): number {
  return useContext(BottomTabBarHeightContext) ?? 0;
}
