import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_ROW_HEIGHT = 60;
/** With large text, a toggle still fits beside this width, and a button moves below it. */
const MIN_LARGE_TEXT_WIDTH = '70%';

interface RowProps {
    label: string;
    labelVariant?: 'bodyMedium' | 'title';
    description?: string;
    value?: string;
    /** Follows the text, inside the pressable area. */
    badge?: ReactNode;
    /** Hidden with large text. */
    icon?: LucideIcon;
    iconColor?: ColorName;
    iconSize?: 'regular' | 'large';
    /** Takes the position of the icon tile. */
    leading?: ReactNode;
    /** A control beside the pressable area, such as a `Toggle`; it replaces the chevron. */
    trailing?: ReactNode;
    onPress?: () => void;
    hasChevron?: boolean;
    isDestructive?: boolean;
}

export function Row({
    label,
    labelVariant = 'bodyMedium',
    description,
    value,
    badge,
    icon,
    iconColor,
    iconSize,
    leading,
    trailing,
    onPress,
    hasChevron = Boolean(onPress) && !trailing,
    isDestructive = false,
}: RowProps) {
    const isLargeText = useIsLargeText();
    const color = isDestructive ? 'danger' : 'contentPrimary';
    const layoutProps = {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 'sm',
        minWidth: isLargeText && (description || leading) ? MIN_LARGE_TEXT_WIDTH : 0,
        minHeight: MIN_ROW_HEIGHT,
        paddingVertical: 'sm',
    } as const;
    const content = (
        <>
            {leading ??
                (icon && !isLargeText && (
                    <IconTile icon={icon} size={iconSize} color={iconColor ?? color} />
                ))}
            <Box flexGrow={1} flexShrink={1}>
                <Text variant={labelVariant} color={color}>
                    {label}
                </Text>
                {description ? <Text variant="caption">{description}</Text> : null}
                {value && isLargeText ? <Text variant="caption">{value}</Text> : null}
            </Box>
            {value && !isLargeText ? (
                <Text variant="caption" maxWidth="50%" numberOfLines={1}>
                    {value}
                </Text>
            ) : null}
            {badge}
            {hasChevron && <Icon icon={ChevronRight} color="contentMuted" />}
        </>
    );
    return (
        <Box
            flexDirection="row"
            flexWrap={isLargeText ? 'wrap' : 'nowrap'}
            alignItems="center"
            justifyContent="flex-end"
            columnGap="sm"
            paddingHorizontal="m"
        >
            {onPress ? (
                <Touchable onPress={onPress} {...layoutProps}>
                    {content}
                </Touchable>
            ) : (
                <Box {...layoutProps}>{content}</Box>
            )}
            {trailing && (
                <Box flexDirection="row" paddingVertical="s">
                    {trailing}
                </Box>
            )}
        </Box>
    );
}
