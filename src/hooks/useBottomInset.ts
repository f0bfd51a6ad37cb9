import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from './useIsTablet';

/** The height that the tab bar or the home indicator covers at the bottom of the screen. */
export function useBottomInset(): number {
    const tabBarHeight = use(BottomTabBarHeightContext);
    const { bottom } = useSafeAreaInsets();
    return useIsTablet() ? bottom : (tabBarHeight ?? bottom);
}
