import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, useAppTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { Box } from './Box';
import { IconButton } from './IconButton';
import { useSheetHost } from './SheetHost';
import { Text } from './Text';

export interface SheetProps {
    isOpen: boolean;
    /** Called when the user dismisses the sheet. */
    onClose: () => void;
    /** With a title, the sheet has a header row with a close button. */
    title?: string;
    children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <BottomSheetBackdrop
            {...props}
            style={[props.style, { backgroundColor: colors.scrim }]}
            opacity={1}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessibilityLabel={t('common.dismiss')}
            accessibilityHint=""
        />
    );
}

function PresentedSheet({
    isOpen,
    onClose,
    title,
    children,
    onDismissed,
}: SheetProps & { onDismissed: () => void }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const { topInset } = useSheetHost(isOpen);
    const modalRef = useRef<BottomSheetModal>(null);
    // The modal calls the `onDismiss` of an earlier render, in which `isOpen` was still true.
    const isOpenRef = useRef(isOpen);

    useEffect(() => {
        isOpenRef.current = isOpen;
        if (isOpen) modalRef.current?.present();
        else modalRef.current?.dismiss();
    }, [isOpen]);

    useEffect(() => {
        if (!isOpen || Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [isOpen, onClose]);

    return (
        <BottomSheetModal
            ref={modalRef}
            onDismiss={() => {
                onDismissed();
                if (isOpenRef.current) onClose();
            }}
            stackBehavior="push"
            // An accessible container would hide its controls from VoiceOver.
            accessible={false}
            accessibilityRole="none"
            // After a rotation, the library repositions neither a sheet whose `topInset` prop
            // changed nor one that fills the window. This limit avoids both cases.
            maxDynamicContentSize={height - topInset - spacing.l}
            backdropComponent={Backdrop}
            style={{ marginHorizontal: Math.max(0, (width - sizes.column) / 2) }}
            backgroundStyle={{ backgroundColor: colors.surfaceRaised, borderRadius: radii.sheet }}
            handleIndicatorStyle={{ width: spacing.xl, backgroundColor: colors.neutral }}
        >
            <BottomSheetScrollView>
                <Box
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                    gap="sm"
                    paddingHorizontal="m"
                    paddingTop="xs"
                    style={{ paddingBottom: Math.max(insets.bottom, spacing.m) }}
                >
                    {title && (
                        <Box flexDirection="row" alignItems="center" gap="sm">
                            <Text
                                role="heading"
                                variant="title"
                                flex={1}
                                maxFontSizeMultiplier={1.6}
                                numberOfLines={2}
                            >
                                {title}
                            </Text>
                            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                        </Box>
                    )}
                    {children}
                </Box>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

/** A bottom sheet as tall as its content. It mounts nothing while closed. */
export function Sheet(props: SheetProps) {
    const [isMounted, setIsMounted] = useState(props.isOpen);
    if (props.isOpen && !isMounted) setIsMounted(true);
    return isMounted ? <PresentedSheet {...props} onDismissed={() => setIsMounted(false)} /> : null;
}
