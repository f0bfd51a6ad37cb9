import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { PlusFeature } from '@/services/entitlement/permissions';

export type TabParamList = {
    Home: undefined;
    Library: undefined;
    Favorites: undefined;
    Review: undefined;
    Settings: undefined;
};

export type RootStackParamList = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Book: { bookId: string };
    NoteDetail: { noteId: string };
    Search: undefined;
    ReviewSession: undefined;
    Insights: undefined;
    PickSettings: undefined;
    Duplicates: undefined;
    Removed: undefined;
    Paywall: { feature: PlusFeature } | undefined;
    Privacy: undefined;
    Reminders: undefined;
    Widgets: undefined;
    ChooseImport: undefined;
    CableImport: undefined;
    FileImport: undefined;
    Wireless: undefined;
    ImportHistory: undefined;
    Compatibility: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
    RootStackParamList,
    Name
>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
        interface RootParamList extends RootStackParamList {}
    }
}
