import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';
import { useSampleStore } from '@/stores/useSampleStore';
import { useSettingsStore } from '@/stores/useSettingsStore';

/** Returns a function that opens a screen of My Library, leaving onboarding or the sample first. */
export function useOpenMyLibrary() {
    const navigation = useNavigation();
    return <Name extends keyof RootStackParamList>(
        name: Name,
        params?: RootStackParamList[Name],
    ) => {
        const isInMyLibrary =
            useSettingsStore.getState().hasSeenOnboarding &&
            !useSampleStore.getState().sampleLibrary;
        if (isInMyLibrary) {
            navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
            return;
        }
        useSettingsStore.setState({ hasSeenOnboarding: true });
        useSampleStore.setState({ sampleLibrary: null });
        const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
        navigation.dispatch(CommonActions.reset({ routes }));
    };
}
