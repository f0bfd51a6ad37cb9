import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

const ACTION_MIN_WIDTH = 72;
const MAX_PRESS_MOVEMENT = 10;

export interface SwipeAction {
    label: string;
    icon: LucideIcon;
    isDestructive?: boolean;
    onPress: () => void;
}

interface ActionButtonsProps {
    actions: SwipeAction[];
    progress: SharedValue<number>;
    isOpen: boolean;
}

function ActionButtons({ actions, progress, isOpen }: ActionButtonsProps) {
    // While the row is closed, the buttons would show behind its rounded corners.
    const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(progress.get() * 2, 1) }));
    return (
        <Animated.View aria-hidden={!isOpen} style={[styles.actions, fadeStyle]}>
            {actions.map(({ label, icon, isDestructive, onPress }) => (
                <Touchable
                    key={label}
                    onPress={onPress}
                    tabIndex={isOpen ? 0 : -1}
                    minWidth={ACTION_MIN_WIDTH}
                    alignItems="center"
                    justifyContent="center"
                    gap="xs"
                    marginLeft="s"
                    paddingHorizontal="s"
                    borderRadius="card"
                    backgroundColor={isDestructive ? 'danger' : 'action'}
                >
                    <Icon icon={icon} color="onAction" />
                    <Text variant="smallStrong" color="onAction" maxFontSizeMultiplier={1.4}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </Animated.View>
    );
}

interface SwipeRowProps {
    /** Without actions, the row does not move. */
    actions: SwipeAction[];
    /** Shared by the rows of a list, so that opening one closes the previous one. */
    openRowRef: RefObject<SwipeableMethods | null>;
    accessibilityHint: string;
    onPress: () => void;
    children: ReactNode;
}

/** A row whose actions appear on a swipe or a long press, and in a screen reader's action menu. */
export function SwipeRow({
    actions,
    openRowRef,
    accessibilityHint,
    onPress,
    children,
}: SwipeRowProps) {
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [isOpen, setIsOpen] = useState(false);
    const pressStartXRef = useRef(0);
    const hasActions = actions.length > 0;

    function handlePress({ nativeEvent }: GestureResponderEvent) {
        // With a mouse, the release that ends a drag is also a click.
        const isDrag = Math.abs(nativeEvent.pageX - pressStartXRef.current) > MAX_PRESS_MOVEMENT;
        if (!isDrag) onPress();
    }

    function handleOpen() {
        playSelectionHaptic();
        setIsOpen(true);
        if (openRowRef.current !== swipeableRef.current) openRowRef.current?.close();
        openRowRef.current = swipeableRef.current;
    }

    return (
        <Swipeable
            ref={swipeableRef}
            enabled={hasActions}
            overshootRight={false}
            containerStyle={styles.container}
            onSwipeableWillOpen={handleOpen}
            onSwipeableWillClose={() => setIsOpen(false)}
            renderRightActions={(progress) => (
                <ActionButtons actions={actions} progress={progress} isOpen={isOpen} />
            )}
        >
            {/* On iOS, gesture-handler's Pressable drops accessibilityActions. */}
            <Touchable
                testID="swipe-row"
                accessibilityHint={accessibilityHint}
                accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
                onAccessibilityAction={({ nativeEvent }) =>
                    actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
                }
                onPressIn={({ nativeEvent }) => (pressStartXRef.current = nativeEvent.pageX)}
                onPress={handlePress}
                onLongPress={hasActions ? () => swipeableRef.current?.openRight() : undefined}
            >
                {children}
            </Touchable>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    // The row slides into the page margin instead of being clipped at its own edge.
    container: { overflow: 'visible', marginBottom: spacing.sm },
    actions: { flexDirection: 'row' },
});
