import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FavoritesScreen } from '@/features/favorites/screens/FavoritesScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { ReviewScreen } from '@/features/review/screens/ReviewScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { useIsTablet } from '@/hooks/useIsTablet';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
    const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false, tabBarPosition }}
        >
            <Tab.Screen name="Home" component={HomeScreen} />
            <Tab.Screen name="Library" component={LibraryScreen} />
            <Tab.Screen name="Favorites" component={FavoritesScreen} />
            <Tab.Screen name="Review" component={ReviewScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
}
