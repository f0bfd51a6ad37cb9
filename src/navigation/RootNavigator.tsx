import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DuplicatesScreen } from '@/features/curation/screens/DuplicatesScreen';
import { PickSettingsScreen } from '@/features/curation/screens/PickSettingsScreen';
import { RemovedScreen } from '@/features/curation/screens/RemovedScreen';
import { CableImportScreen } from '@/features/import/screens/CableImportScreen';
import { ChooseImportScreen } from '@/features/import/screens/ChooseImportScreen';
import { CompatibilityScreen } from '@/features/import/screens/CompatibilityScreen';
import { FileImportScreen } from '@/features/import/screens/FileImportScreen';
import { ImportHistoryScreen } from '@/features/import/screens/ImportHistoryScreen';
import { InsightsScreen } from '@/features/insights/screens/InsightsScreen';
import { BookScreen } from '@/features/library/screens/BookScreen';
import { NoteDetailScreen } from '@/features/note/screens/NoteDetailScreen';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { RemindersScreen } from '@/features/reminders/screens/RemindersScreen';
import { PaywallScreen } from '@/features/plus/screens/PaywallScreen';
import { PrivacyScreen } from '@/features/plus/screens/PrivacyScreen';
import { ReviewSessionScreen } from '@/features/review/screens/ReviewSessionScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { WidgetsScreen } from '@/features/widgets/screens/WidgetsScreen';
import { WirelessScreen } from '@/features/wireless/screens/WirelessScreen';
import { useSettingsStore } from '@/stores/useSettingsStore';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
    const hasSeenOnboarding = useSettingsStore((settings) => settings.hasSeenOnboarding);
    const animation = useReducedMotion() ? 'none' : 'slide_from_right';
    return (
        <Stack.Navigator
            initialRouteName={hasSeenOnboarding ? 'Tabs' : 'Onboarding'}
            screenOptions={{
                headerShown: false,
                animation,
                // By default, turning the animation off also disables the iOS edge swipe.
                gestureEnabled: Platform.OS === 'ios',
                cardStyle: { flex: 1 },
            }}
        >
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Book" component={BookScreen} />
            <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="ReviewSession" component={ReviewSessionScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="PickSettings" component={PickSettingsScreen} />
            <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
            <Stack.Screen name="Removed" component={RemovedScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Widgets" component={WidgetsScreen} />
            <Stack.Screen name="CableImport" component={CableImportScreen} />
            <Stack.Screen name="ChooseImport" component={ChooseImportScreen} />
            <Stack.Screen name="Compatibility" component={CompatibilityScreen} />
            <Stack.Screen name="FileImport" component={FileImportScreen} />
            <Stack.Screen name="Wireless" component={WirelessScreen} />
            <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
        </Stack.Navigator>
    );
}
