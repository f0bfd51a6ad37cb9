import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { YearInsights } from '@/services/insights/yearInsights';

interface YearStepperProps {
    insights: YearInsights;
    onChange: (year: number) => void;
}

export function YearStepper({ insights, onChange }: YearStepperProps) {
    const { t } = useTranslation();
    const { year, previousYear, nextYear } = insights;
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            borderRadius="full"
            backgroundColor="surfaceMuted"
        >
            <IconButton
                icon={ChevronLeft}
                label={t('insights.previousYear')}
                isDisabled={previousYear === null}
                onPress={() => onChange(previousYear ?? year)}
            />
            <Text variant="captionStrong" aria-live="polite" maxFontSizeMultiplier={1.3}>
                {year}
            </Text>
            <IconButton
                icon={ChevronRight}
                label={t('insights.nextYear')}
                isDisabled={nextYear === null}
                onPress={() => onChange(nextYear ?? year)}
            />
        </Box>
    );
}
