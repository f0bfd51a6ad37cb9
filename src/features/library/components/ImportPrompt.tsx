import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EReaderIllustration } from '@/components/EReaderIllustration';
import { useOpenSampleLibrary } from '@/features/sample/hooks/useOpenSampleLibrary';

/** The empty state of a library without notes. */
export function ImportPrompt({ title }: { title: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openSampleLibrary = useOpenSampleLibrary();
    return (
        <EmptyState
            illustration={<EReaderIllustration />}
            title={title}
            message={t('library.importPrompt')}
        >
            <Button
                label={t('onboarding.import')}
                onPress={() => navigation.navigate('ChooseImport')}
            />
            <Button
                variant="secondary"
                label={t('onboarding.exploreSample')}
                onPress={openSampleLibrary}
            />
        </EmptyState>
    );
}
