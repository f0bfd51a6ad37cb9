import Cable from 'lucide-react-native/icons/cable';
import FileUp from 'lucide-react-native/icons/file-up';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import type { ScreenProps } from '@/navigation/routes';

import { CompatibilityButton } from '../components/CompatibilityButton';
import { ImportRunRow } from '../components/ImportRunRow';
import { ImportTile } from '../components/ImportTile';
import { useImportRuns } from '../hooks/useImportRuns';

export function ChooseImportScreen({ navigation }: ScreenProps<'ChooseImport'>) {
    const { t } = useTranslation();
    const permissions = usePermissions();
    const lastRun = useImportRuns().data?.[0];
    return (
        <ScrollScreen bar={<NavigationBar />} footer={<CompatibilityButton />}>
            <PageHeader title={t('import.choose.title')} subtitle={t('import.choose.subtitle')} />
            <Box gap="m">
                <ImportTile
                    icon={Cable}
                    title={t('import.source.cable')}
                    description={t('import.choose.cable')}
                    onPress={() => navigation.navigate('CableImport')}
                />
                <ImportTile
                    icon={FileUp}
                    title={t('import.source.file')}
                    description={t('import.choose.file')}
                    onPress={() => navigation.navigate('FileImport')}
                />
                <ImportTile
                    icon={Wifi}
                    title={t('import.source.wireless')}
                    description={t('import.choose.wireless')}
                    isLocked={!permissions.wireless}
                    onPress={() => navigation.navigate('Wireless')}
                />
            </Box>
            {lastRun && (
                <>
                    <SectionLabel>{t('import.choose.lastImport')}</SectionLabel>
                    <ImportRunRow
                        run={lastRun}
                        onPress={() => navigation.navigate('ImportHistory')}
                    />
                </>
            )}
        </ScrollScreen>
    );
}
