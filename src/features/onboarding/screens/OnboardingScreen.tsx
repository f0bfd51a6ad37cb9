import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoverFan } from '@/components/CoverFan';
import { IconTile } from '@/components/IconTile';
import { Mark } from '@/components/MarkedText';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ExistingLibraryButton } from '@/features/account/components/ExistingLibraryButton';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { useOpenSampleLibrary } from '@/features/sample/hooks/useOpenSampleLibrary';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';
import { SAMPLE_BOOK_PREVIEWS } from '@/services/sample/sampleLibrary';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
    const { t } = useTranslation();
    const openMyLibrary = useOpenMyLibrary();
    const openSampleLibrary = useOpenSampleLibrary();
    const isLargeText = useIsLargeText();
    const isCompact = useIsShortWindow() || isLargeText;
    return (
        <ScrollScreen>
            <Box
                flexGrow={1}
                justifyContent="center"
                gap={isCompact ? 'sm' : 'm'}
                paddingVertical={isCompact ? 'sm' : 'l'}
            >
                <CoverFan books={SAMPLE_BOOK_PREVIEWS} size={isCompact ? 'card' : 'hero'} />
                <Text
                    role="heading"
                    variant={isCompact ? 'displaySmall' : 'display'}
                    textAlign="center"
                    maxFontSizeMultiplier={1.4}
                >
                    {t('onboarding.headline')}
                    {'\n'}
                    <Mark>{t('onboarding.headlineMarked')}</Mark>
                </Text>
                <Text color="contentSecondary" textAlign="center" paddingHorizontal="m">
                    {t('onboarding.summary')}
                </Text>
                <Touchable role="link" onPress={() => navigation.navigate('Compatibility')}>
                    <Card
                        flexDirection="row"
                        alignItems="center"
                        gap="sm"
                        paddingHorizontal="m"
                        paddingVertical={isCompact ? 'sm' : 'm'}
                    >
                        {!isLargeText && <IconTile icon={Tablet} />}
                        <Text variant="caption" flex={1}>
                            {t('onboarding.requirement')}{' '}
                            <Text variant="captionStrong" color="accent">
                                {t('onboarding.checkCompatibility')}
                            </Text>
                        </Text>
                    </Card>
                </Touchable>
            </Box>
            <Box gap="s">
                <Button
                    label={t('onboarding.import')}
                    onPress={() => openMyLibrary('ChooseImport')}
                />
                <Button
                    variant="secondary"
                    label={t('onboarding.exploreSample')}
                    onPress={openSampleLibrary}
                />
                <ExistingLibraryButton />
            </Box>
        </ScrollScreen>
    );
}
