import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type ColorName, sizes, useAppTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
    primary: { background: 'action', content: 'onAction' },
    secondary: { background: 'surfaceMuted', content: 'contentPrimary' },
    plain: { background: 'transparent', content: 'contentSecondary' },
    danger: { background: 'danger', content: 'onAction' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

/** Limits the labels of pills and plain buttons, which share their space with other controls. */
export const MAX_COMPACT_FONT_SCALE = 1.5;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_COLORS;
    /** `block` fills its row; `pill` is as wide as its label. */
    shape?: 'block' | 'pill';
    icon?: LucideIcon;
    isLoading?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    shape = 'block',
    icon,
    isLoading = false,
    isDisabled = false,
    accessibilityLabel = label,
}: ButtonProps) {
    const { colors } = useAppTheme();
    const { background, content } = VARIANT_COLORS[variant];
    const isPill = shape === 'pill';
    const isCompact = isPill || variant === 'plain';
    // Beside a label that wraps, the icon would be left at the button's edge.
    const hasIcon = !useIsLargeText() || isPill;
    return (
        <Touchable
            onPress={onPress}
            disabled={isDisabled || isLoading}
            aria-label={accessibilityLabel}
            aria-busy={isLoading}
            minHeight={isCompact ? sizes.touchTarget : sizes.button}
            flexDirection="row"
            flexShrink={isPill ? 1 : 0}
            alignItems="center"
            justifyContent="center"
            gap="s"
            paddingHorizontal="m"
            paddingVertical="s"
            borderRadius={isPill ? 'full' : 'card'}
            backgroundColor={background}
        >
            {isLoading && <ActivityIndicator color={colors[content]} />}
            {!isLoading && hasIcon && icon && (
                <Icon icon={icon} size={isPill ? 'small' : 'regular'} color={content} />
            )}
            <Text
                variant={isPill ? 'captionStrong' : 'bodyStrong'}
                color={content}
                textAlign="center"
                flexShrink={1}
                maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
            >
                {label}
            </Text>
        </Touchable>
    );
}
