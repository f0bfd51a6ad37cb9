import type { LucideIcon } from 'lucide-react-native';

import { type ColorName, sizes } from '@/theme/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
    icon: LucideIcon;
    /** Read by screen readers. */
    label: string;
    onPress: () => void;
    variant?: 'filled' | 'plain';
    color?: ColorName;
    isIconFilled?: boolean;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'filled',
    color = variant === 'filled' ? 'contentPrimary' : 'contentMuted',
    isIconFilled,
    isDisabled,
}: IconButtonProps) {
    return (
        <Touchable
            onPress={onPress}
            disabled={isDisabled}
            aria-label={label}
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            alignItems="center"
            justifyContent="center"
            borderRadius="full"
            backgroundColor={variant === 'filled' ? 'surfaceMuted' : 'transparent'}
        >
            <Icon icon={icon} color={color} isFilled={isIconFilled} />
        </Touchable>
    );
}
