import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';

const TILE_SIZES = { regular: 36, large: 44, extraLarge: 56 };

interface IconTileProps {
    icon: LucideIcon;
    size?: keyof typeof TILE_SIZES;
    color?: ColorName;
}

export function IconTile({ icon, size = 'regular', color }: IconTileProps) {
    return (
        <Box
            width={TILE_SIZES[size]}
            height={TILE_SIZES[size]}
            alignItems="center"
            justifyContent="center"
            borderRadius="card"
            backgroundColor="surfaceMuted"
        >
            <Icon icon={icon} size={size === 'regular' ? 'regular' : 'large'} color={color} />
        </Box>
    );
}
