import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { MAX_COMPACT_FONT_SCALE } from './Button';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    role?: 'radio' | 'checkbox';
}

export function Pill({ label, isSelected, onPress, role = 'radio' }: PillProps) {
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
                alignItems="center"
                minWidth={sizes.touchTarget}
                paddingHorizontal="sm"
                paddingVertical="s"
                borderRadius="full"
                backgroundColor={isSelected ? 'action' : 'surfaceMuted'}
            >
                <Text
                    variant="captionStrong"
                    color={isSelected ? 'onAction' : 'contentSecondary'}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                    {label}
                </Text>
            </Box>
        </Touchable>
    );
}
