import type { LucideIcon } from 'lucide-react-native';

import { type ColorName, useAppTheme } from '@/theme/theme';

const ICON_SIZES = { tiny: 12, small: 16, regular: 20, large: 24 };

interface IconProps {
    icon: LucideIcon;
    size?: keyof typeof ICON_SIZES;
    color?: ColorName;
    isFilled?: boolean;
    isBold?: boolean;
}

export function Icon({
    icon: Glyph,
    size = 'regular',
    color = 'contentPrimary',
    isFilled = false,
    isBold = false,
}: IconProps) {
    const { colors } = useAppTheme();
    return (
        <Glyph
            aria-hidden
            size={ICON_SIZES[size]}
            color={colors[color]}
            fill={isFilled ? colors[color] : 'none'}
            strokeWidth={isBold ? 2.25 : 1.75}
            style={{ flexShrink: 0 }}
        />
    );
}
