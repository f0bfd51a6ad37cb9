import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { BookScreen } from '@/features/library/screens/BookScreen';
import { NoteDetailScreen } from '@/features/note/screens/NoteDetailScreen';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { useSettingsStore } from '@/stores/useSettingsStore';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
    const hasSeenOnboarding = useSettingsStore((settings) => settings.hasSeenOnboarding);
    const animation = useReducedMotion() ? 'none' : 'default';
    return (
        <Stack.Navigator
            initialRouteName={hasSeenOnboarding ? 'Tabs' : 'Onboarding'}
            screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}
        >
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Book" component={BookScreen} />
            <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
        </Stack.Navigator>
    );
}
