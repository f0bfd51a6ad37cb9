import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PlusBadge } from '@/components/PlusBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { sizes } from '@/theme/theme';

interface ImportTileProps {
    icon: LucideIcon;
    title: string;
    description: string;
    isLocked?: boolean;
    onPress: () => void;
}

export function ImportTile({ icon, title, description, isLocked, onPress }: ImportTileProps) {
    const isLargeText = useIsLargeText();
    const isShortWindow = useIsShortWindow();
    return (
        <Touchable
            onPress={onPress}
            flexDirection="row"
            alignItems="center"
            gap="sm"
            paddingHorizontal="m"
            paddingVertical={isShortWindow ? 'm' : 'l'}
            borderRadius="tile"
            borderWidth={sizes.border}
            borderColor="outline"
            backgroundColor="surfaceRaised"
        >
            {!isLargeText && <IconTile icon={icon} size={isShortWindow ? 'large' : 'extraLarge'} />}
            <Box flex={1} gap="xxs">
                <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
                    <Text variant="title">{title}</Text>
                    {isLocked && <PlusBadge />}
                </Box>
                <Text variant="caption">{description}</Text>
            </Box>
            <Icon icon={ChevronRight} color="contentMuted" />
        </Touchable>
    );
}
