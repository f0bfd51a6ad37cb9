import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { HorizontalScrollView } from '@/components/HorizontalScrollView';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { PillGroup } from '@/components/PillGroup';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Skeleton } from '@/components/Skeleton';
import { StepList } from '@/components/StepList';
import { Text } from '@/components/Text';
import { useDailyPick } from '@/features/home/hooks/useDailyPick';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { type PreviewSize, WidgetPreview } from '../components/WidgetPreview';

const IS_ANDROID = Platform.OS === 'android';
const HOME_SCREEN_SIZES = ['small', 'medium', 'large'] as const;
const SIZES = IS_ANDROID ? HOME_SCREEN_SIZES : ([...HOME_SCREEN_SIZES, 'lockScreen'] as const);
const STEP_NAMES = ['open', 'find', 'add'] as const;

function SizeCaption({ size }: { size: PreviewSize }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const allowsEverySize = usePermissions().widgets;
    const isLocked = size !== 'small' && !allowsEverySize;
    const freeUserKey = isLocked ? 'widgets.plusSize' : 'widgets.freeSize';
    return (
        <>
            <Text variant="caption" textAlign="center">
                {t(allowsEverySize ? 'widgets.includedSize' : freeUserKey)}
                {size === 'large' && !IS_ANDROID && `\n${t('widgets.extraLargeHint')}`}
            </Text>
            {isLocked && (
                <Button
                    label={t('plus.see')}
                    onPress={() => navigation.navigate('Paywall', { feature: 'widgets' })}
                />
            )}
        </>
    );
}

export function WidgetsScreen() {
    const { t } = useTranslation();
    const pickQuery = useDailyPick(useCurrentTime());
    const [size, setSize] = useState<PreviewSize>('small');
    const platformKey = IS_ANDROID ? 'android' : 'ios';
    const stepsKey = size === 'lockScreen' ? size : platformKey;
    return (
        <ScrollScreen bar={<NavigationBar />}>
            <PageHeader title={t('widgets.title')} subtitle={t('widgets.subtitle')} />
            <Box gap="sm">
                <HorizontalScrollView>
                    <PillGroup
                        label={t('widgets.size')}
                        choices={SIZES.map((value) => ({
                            value,
                            label: t(`widgets.sizes.${value}`),
                        }))}
                        value={size}
                        onChange={setSize}
                    />
                </HorizontalScrollView>
                <QueryView query={pickQuery} loadingState={<Skeleton cardCount={2} />}>
                    {(note) => (
                        <>
                            <WidgetPreview size={size} note={note} />
                            <SizeCaption size={size} />
                        </>
                    )}
                </QueryView>
            </Box>
            <StepList
                label={t('widgets.howToAdd')}
                steps={STEP_NAMES.map((name) => ({
                    title: t(`widgets.steps.${stepsKey}.${name}`),
                }))}
            />
        </ScrollScreen>
    );
}
