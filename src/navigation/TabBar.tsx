import {
    BottomTabBarHeightCallbackContext,
    type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Library from 'lucide-react-native/icons/library';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsTablet } from '@/hooks/useIsTablet';
import { sizes, useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
    Home: Sun,
    Library,
    Favorites: Heart,
    Review: Repeat,
    Settings,
};

/** On Android, BlurView blurs only a view that it is given, and the navigator exposes none. */
const CAN_BLUR = Platform.OS !== 'android';

/** iOS has no trait for `tablist` or `tab`. In a `tabbar`, VoiceOver reads each child as a tab. */
const TAB_LIST_ROLE =
    Platform.OS === 'ios'
        ? ({ accessibilityRole: 'tabbar' } as const)
        : ({ role: 'tablist' } as const);

function TabButtons({ state, navigation, flex }: BottomTabBarProps & { flex?: number }) {
    const { t } = useTranslation();
    return state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'contentPrimary' : 'contentMuted';
        return (
            <Touchable
                key={route.key}
                role="tab"
                aria-label={t(`common.tabs.${name}`)}
                aria-selected={isSelected}
                flex={flex}
                alignItems="center"
                gap="xs"
                paddingVertical="s"
                onPress={() => {
                    playSelectionHaptic();
                    navigation.emit({
                        type: 'tabPress',
                        target: route.key,
                        canPreventDefault: true,
                    });
                    navigation.navigate(route.name);
                }}
            >
                <Icon icon={TAB_ICONS[name]} size="large" color={color} isBold={isSelected} />
                <Text
                    variant={isSelected ? 'smallStrong' : 'small'}
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                >
                    {t(`common.tabs.${name}`)}
                </Text>
            </Touchable>
        );
    });
}

/** A blurred bar over the content on a phone, and a side rail on a tablet. */
export function TabBar(props: BottomTabBarProps) {
    const { isDark } = useAppTheme();
    const reportHeight = use(BottomTabBarHeightCallbackContext);
    const { top, bottom, left, right } = props.insets;

    if (useIsTablet()) {
        return (
            <Box
                {...TAB_LIST_ROLE}
                width={sizes.rail + left}
                gap="m"
                backgroundColor="surfaceBase"
                borderRightWidth={sizes.border}
                borderColor="outline"
                style={{ paddingTop: top + spacing.m, paddingLeft: left }}
            >
                <TabButtons {...props} />
            </Box>
        );
    }
    return (
        <Box
            position="absolute"
            left={0}
            right={0}
            bottom={0}
            onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
        >
            {CAN_BLUR && (
                <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
            )}
            <Box
                {...TAB_LIST_ROLE}
                flexDirection="row"
                backgroundColor={CAN_BLUR ? 'tabBarTint' : 'surfaceBase'}
                borderTopWidth={sizes.border}
                borderColor="outline"
                style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
            >
                <TabButtons {...props} flex={1} />
            </Box>
        </Box>
    );
}
