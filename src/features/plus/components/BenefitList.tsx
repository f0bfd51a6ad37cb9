import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { PlusFeature } from '@/services/entitlement/permissions';

const BENEFITS: { feature: PlusFeature; icon: LucideIcon }[] = [
    { feature: 'review', icon: Repeat },
    { feature: 'reminders', icon: Bell },
    { feature: 'sync', icon: Cloud },
    { feature: 'wireless', icon: Wifi },
    { feature: 'widgets', icon: LayoutGrid },
];

function Benefit({ feature, icon }: (typeof BENEFITS)[number]) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isShortWindow = useIsShortWindow();
    const isLargeText = useIsLargeText();
    const linksToCompatibility = feature === 'wireless';
    const content = (
        <Box flexDirection="row" alignItems="center" gap={isShortWindow ? 'sm' : 'm'}>
            {!isLargeText && (
                <IconTile icon={icon} size={isShortWindow ? 'regular' : 'large'} color="accent" />
            )}
            <Box flex={1}>
                <Text variant="bodyStrong">{t(`plus.benefits.${feature}.title`)}</Text>
                <Text variant="caption">
                    {t(`plus.benefits.${feature}.detail`)}{' '}
                    {linksToCompatibility && (
                        <Text variant="captionStrong" color="accent">
                            {t('plus.checkCompatibility')}
                        </Text>
                    )}
                </Text>
            </Box>
        </Box>
    );
    if (!linksToCompatibility) return content;
    return (
        <Touchable role="link" onPress={() => navigation.navigate('Compatibility')}>
            {content}
        </Touchable>
    );
}

export function BenefitList({ firstFeature }: { firstFeature?: PlusFeature }) {
    const isShortWindow = useIsShortWindow();
    const benefits = [
        ...BENEFITS.filter(({ feature }) => feature === firstFeature),
        ...BENEFITS.filter(({ feature }) => feature !== firstFeature),
    ];
    return (
        <Box gap={isShortWindow ? 'sm' : 'l'}>
            {benefits.map((benefit) => (
                <Benefit key={benefit.feature} {...benefit} />
            ))}
        </Box>
    );
}
