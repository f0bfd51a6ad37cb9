import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { sizes, useAppTheme } from '@/theme/theme';

import { Box } from './Box';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface ToggleProps {
    /** Read by screen readers. */
    label: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps) {
    const { colors } = useAppTheme();
    const thumbPositionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }));
    const thumbStyle = {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: THUMB_SIZE / 2,
        backgroundColor: isOn ? colors.onAction : colors.coverTitle,
    };
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            disabled={isDisabled}
            minHeight={sizes.touchTarget}
            justifyContent="center"
            onPress={() => {
                playSelectionHaptic();
                onChange(!isOn);
            }}
        >
            <Box
                width={TRACK_WIDTH}
                padding="xxs"
                borderRadius="full"
                backgroundColor={isOn ? 'action' : 'neutral'}
            >
                <Animated.View style={[thumbStyle, thumbPositionStyle]} />
            </Box>
        </Touchable>
    );
}
