import { sizes } from '@/theme/theme';

import { Box, type BoxProps } from './Box';

export function Card(props: BoxProps) {
    return (
        <Box
            backgroundColor="surfaceRaised"
            borderColor="outline"
            borderWidth={sizes.border}
            borderRadius="card"
            {...props}
        />
    );
}
