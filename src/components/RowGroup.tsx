import { Children, Fragment, type ReactNode } from 'react';

import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

/** A card of rows with a divider between each pair. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
    return (
        <Box>
            {label && <SectionLabel>{label}</SectionLabel>}
            <Card overflow="hidden">
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
                        {index > 0 && <Box height={sizes.border} backgroundColor="outline" />}
                        {row}
                    </Fragment>
                ))}
            </Card>
        </Box>
    );
}
