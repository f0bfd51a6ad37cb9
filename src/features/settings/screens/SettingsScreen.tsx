import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cable from 'lucide-react-native/icons/cable';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/PageHeader';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { AccountRow } from '@/features/account/components/AccountRow';
import { CurationSettings } from '@/features/curation/components/CurationSettings';
import { ExportRow } from '@/features/export/components/ExportRow';
import { PrivacyRow } from '@/features/plus/components/PrivacyRow';
import { SubscriptionRow } from '@/features/plus/components/SubscriptionRow';
import { RemindersRow } from '@/features/reminders/components/RemindersRow';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { useOpenSampleLibrary } from '@/features/sample/hooks/useOpenSampleLibrary';
import { CloudSyncRow } from '@/features/sync/components/CloudSyncRow';
import { DeleteLibraryGroup } from '@/features/sync/components/DeleteLibraryGroup';
import { WidgetsRow } from '@/features/widgets/components/WidgetsRow';
import { useLibrary } from '@/hooks/useLibrary';

import { AppearanceRow, LanguageRow } from '../components/DisplayRows';

export function SettingsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isReadOnly } = useLibrary();
    const openMyLibrary = useOpenMyLibrary();
    const openSampleLibrary = useOpenSampleLibrary();
    return (
        <ScrollScreen>
            <PageHeader title={t('common.tabs.Settings')} />
            <RowGroup>
                <SubscriptionRow />
            </RowGroup>
            <RowGroup label={t('settings.library')}>
                <AccountRow />
                <CloudSyncRow />
                <Row
                    icon={Cable}
                    label={t('library.import')}
                    onPress={() => openMyLibrary('ChooseImport')}
                />
                <ExportRow />
                <Row
                    icon={BookOpen}
                    label={t(isReadOnly ? 'settings.backToMyLibrary' : 'onboarding.sample.title')}
                    onPress={isReadOnly ? () => openMyLibrary('Tabs') : openSampleLibrary}
                />
            </RowGroup>
            <RowGroup label={t('settings.thisDevice')}>
                <RemindersRow />
                <WidgetsRow />
                <AppearanceRow />
                <LanguageRow />
            </RowGroup>
            <CurationSettings />
            <RowGroup label={t('settings.about')}>
                <Row
                    icon={CircleQuestionMark}
                    label={t('settings.compatibility')}
                    onPress={() => navigation.navigate('Compatibility')}
                />
                <PrivacyRow />
            </RowGroup>
            <DeleteLibraryGroup />
        </ScrollScreen>
    );
}
