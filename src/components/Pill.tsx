import type { ReactNode } from 'react';

import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    role?: 'radio' | 'checkbox';
    leading?: ReactNode;
}

export function Pill({ label, isSelected, onPress, role = 'radio', leading }: PillProps) {
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            minHeight={sizes.touchTarget}
            paddingVertical="xs"
            justifyContent="center"
            onPress={() => {
                playSelectionHaptic();
                onPress();
            }}
        >
            <Box
                flexDirection="row"
                alignItems="center"
                gap="s"
                minWidth={sizes.touchTarget}
                justifyContent="center"
                paddingHorizontal="sm"
                paddingVertical="s"
                borderRadius="full"
                backgroundColor={isSelected ? 'action' : 'surfaceMuted'}
            >
                {leading}
                <Text variant="captionStrong" color={isSelected ? 'onAction' : 'contentSecondary'}>
                    {label}
                </Text>
            </Box>
        </Touchable>
    );
}
