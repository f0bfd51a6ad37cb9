import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useLibrary } from '@/hooks/useLibrary';

import { useOpenMyLibrary } from '../hooks/useOpenMyLibrary';

function SampleBanner() {
    const { t } = useTranslation();
    const openMyLibrary = useOpenMyLibrary();
    return (
        <Box paddingHorizontal="m" paddingVertical="xs">
            <Box
                flexDirection="row"
                alignItems="center"
                gap="xs"
                padding="xs"
                paddingRight="s"
                borderRadius="tile"
                backgroundColor="textHighlight"
            >
                <IconButton
                    icon={X}
                    variant="plain"
                    color="contentPrimary"
                    label={t('onboarding.sample.leave')}
                    onPress={() => openMyLibrary('Tabs')}
                />
                <Box flex={1}>
                    <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
                        {t('onboarding.sample.title')}
                    </Text>
                    <Text
                        variant="small"
                        color="contentPrimary"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {t('onboarding.sample.origin')}
                    </Text>
                </Box>
                <Button
                    shape="pill"
                    label={t('onboarding.sample.importMine')}
                    onPress={() => openMyLibrary('ChooseImport')}
                />
            </Box>
        </Box>
    );
}

/** Puts a banner above every screen while the sample library is open. */
export function SampleBannerLayout({ children }: { children: ReactNode }) {
    const { isReadOnly } = useLibrary();
    const insets = useSafeAreaInsets();
    return (
        <Box
            flex={1}
            backgroundColor="surfaceBase"
            style={isReadOnly && { paddingTop: insets.top }}
        >
            {isReadOnly && <SampleBanner />}
            <SafeAreaInsetsContext value={isReadOnly ? { ...insets, top: 0 } : insets}>
                {children}
            </SafeAreaInsetsContext>
        </Box>
    );
}
