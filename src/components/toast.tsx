import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { sizes } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Box } from './Box';
import { Column } from './Column';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_BAR_HEIGHT = 62;
const VISIBLE_MS = 3000;
const VISIBLE_WITH_ACTION_MS = 6000;

interface ToastAction {
    label: string;
    onPress: () => void;
}

const useFooterStore = create(() => ({ footerHeight: 0 }));

/** Keeps toasts above a footer of `footerHeight` while the calling screen has focus. */
export function useToastOffset(footerHeight: number): void {
    useFocusEffect(
        useCallback(() => {
            useFooterStore.setState({ footerHeight });
            return () => useFooterStore.setState({ footerHeight: 0 });
        }, [footerHeight]),
    );
}

export function showToast(message: string, action?: ToastAction): void {
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({
        type: 'notice',
        text1: message,
        props: { action },
        visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    });
}

function renderNotice({
    text1,
    isVisible,
    hide,
    props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
    return (
        <Column aria-hidden={!isVisible} maxWidth={sizes.narrowColumn}>
            <Box
                role="alert"
                // Its width and shape set the toast apart from a primary button, which has its color.
                alignSelf="center"
                maxWidth="100%"
                borderRadius="sheet"
                flexDirection="row"
                alignItems="center"
                gap="m"
                minHeight={sizes.touchTarget}
                paddingHorizontal="m"
                borderWidth={sizes.border}
                borderColor="surfaceBase"
                backgroundColor="action"
            >
                <Text variant="captionStrong" color="onAction" flexShrink={1} paddingVertical="sm">
                    {text1}
                </Text>
                {action && (
                    <Touchable
                        // The hidden toast stays mounted, and its button must not take focus.
                        disabled={!isVisible}
                        minHeight={sizes.touchTarget}
                        minWidth={sizes.touchTarget}
                        justifyContent="center"
                        onPress={() => {
                            hide();
                            action.onPress();
                        }}
                    >
                        <Text variant="captionStrong" color="textHighlight" textAlign="right">
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </Box>
        </Column>
    );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'box-none' } });

const toastConfig: ToastConfig = { notice: renderNotice };

/** Clips the toast above the bottom controls, so that it takes none of their taps as it slides. */
export function ToastHost() {
    const { footerHeight } = useFooterStore();
    const bottom = Math.max(useSafeAreaInsets().bottom + TAB_BAR_HEIGHT, footerHeight);
    return (
        <View style={[StyleSheet.absoluteFill, styles.clip, { bottom }]}>
            <Toast config={toastConfig} position="bottom" bottomOffset={spacing.sm} />
        </View>
    );
}
