import { type BoxProps, createBox } from '@shopify/restyle';
import { Pressable, type PressableProps } from 'react-native';

import type { Theme } from '@/theme/theme';

type TouchableProps = BoxProps<Theme> & Omit<PressableProps, 'style'>;

const PressableBox = createBox<Theme, PressableProps>(Pressable);

/** A pressable `Box` that dims while pressed, or while disabled and not busy. */
export function Touchable({ role = 'button', disabled, ...props }: TouchableProps) {
    const isDimmed = disabled && !props['aria-busy'];
    return (
        <PressableBox
            role={role}
            disabled={disabled}
            style={({ pressed }) => ({ opacity: isDimmed ? 0.4 : pressed ? 0.65 : 1 })}
            {...props}
        />
    );
}
