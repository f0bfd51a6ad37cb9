import { sizes } from '@/theme/theme';

import { Box, type BoxProps } from './Box';

/** A centered column with the page margins, limited to a readable width. */
export function Column(props: BoxProps) {
    return (
        <Box
            width="100%"
            maxWidth={sizes.column}
            alignSelf="center"
            paddingHorizontal="m"
            {...props}
        />
    );
}
