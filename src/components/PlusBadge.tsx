import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

/** Marks a feature that needs the subscription. */
export function PlusBadge() {
    const { t } = useTranslation();
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="xs"
            paddingHorizontal="s"
            paddingVertical="xxs"
            borderRadius="full"
            borderWidth={sizes.border}
            borderColor="accent"
        >
            <Icon icon={Lock} size="tiny" color="accent" isBold />
            <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.5}>
                {t('common.plus')}
            </Text>
        </Box>
    );
}
