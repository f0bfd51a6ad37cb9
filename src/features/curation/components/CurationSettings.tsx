import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';

import { useDuplicateCounts } from '../hooks/useDuplicates';

export function CurationSettings() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatNumber } = useFormatters();
    const { pairCount } = useDuplicateCounts();
    return (
        <RowGroup label={t('curation.settingsGroup')}>
            <Row
                icon={SlidersHorizontal}
                label={t('curation.picks.settingsRow')}
                onPress={() => navigation.navigate('PickSettings')}
            />
            <Row
                icon={Copy}
                label={t('curation.duplicates.title')}
                value={pairCount > 0 ? formatNumber(pairCount) : undefined}
                onPress={() => navigation.navigate('Duplicates')}
            />
            <Row
                icon={ArchiveRestore}
                label={t('curation.removed.title')}
                onPress={() => navigation.navigate('Removed')}
            />
        </RowGroup>
    );
}
