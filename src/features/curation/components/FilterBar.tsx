import Check from 'lucide-react-native/icons/check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { playSelectionHaptic } from '@/components/haptics';
import { HorizontalScrollView } from '@/components/HorizontalScrollView';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { sizes, useAppTheme } from '@/theme/theme';
import { HIGHLIGHT_COLORS, type HighlightColor } from '@/types/library';
import type { NoteFilter } from '@/types/query';

const SWATCH_SIZE = 18;
const SELECTION_SIZE = 34;

export function isFilterActive({ color, hasAnnotation }: NoteFilter = {}): boolean {
    return color !== undefined || hasAnnotation !== undefined;
}

interface ColorSwatchProps {
    color: HighlightColor;
    isSelected: boolean;
    onPress: () => void;
}

function ColorSwatch({ color, isSelected, onPress }: ColorSwatchProps) {
    const { t } = useTranslation();
    // The highlight colors are light in both themes; only the gray follows the theme.
    const checkColor = useAppTheme().isDark && color !== 'gray' ? 'onAction' : 'contentPrimary';
    const size = isSelected ? SELECTION_SIZE : SWATCH_SIZE;
    const centerProps = { alignItems: 'center', justifyContent: 'center' } as const;
    return (
        <Touchable
            role="checkbox"
            aria-label={t(`curation.filter.color.${color}`)}
            aria-checked={isSelected}
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            {...centerProps}
            onPress={() => {
                playSelectionHaptic();
                onPress();
            }}
        >
            <Box
                width={size}
                height={size}
                borderRadius="full"
                backgroundColor={color === 'gray' ? 'neutral' : color}
                {...centerProps}
            >
                {isSelected && <Icon icon={Check} size="small" color={checkColor} isBold />}
            </Box>
        </Touchable>
    );
}

interface FilterBarProps {
    filter?: NoteFilter;
    onChange: (filter: NoteFilter) => void;
}

/** Pressing a selected option clears it. */
export function FilterBar({ filter = {}, onChange }: FilterBarProps) {
    const { t } = useTranslation();
    return (
        <HorizontalScrollView>
            <Box
                role="group"
                aria-label={t('curation.filter.label')}
                flexDirection="row"
                alignItems="center"
            >
                <Box marginRight="xs">
                    <Pill
                        role="checkbox"
                        label={t('curation.filter.hasAnnotation')}
                        isSelected={filter.hasAnnotation === true}
                        onPress={() =>
                            onChange({
                                ...filter,
                                hasAnnotation: filter.hasAnnotation ? undefined : true,
                            })
                        }
                    />
                </Box>
                {HIGHLIGHT_COLORS.map((color) => (
                    <ColorSwatch
                        key={color}
                        color={color}
                        isSelected={filter.color === color}
                        onPress={() =>
                            onChange({
                                ...filter,
                                color: filter.color === color ? undefined : color,
                            })
                        }
                    />
                ))}
            </Box>
        </HorizontalScrollView>
    );
}

export function NoFilterMatches({ onClear }: { onClear: () => void }) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon={ListFilter}
            title={t('curation.filter.emptyTitle')}
            message={t('curation.filter.emptyMessage')}
        >
            <Button variant="secondary" label={t('curation.filter.clear')} onPress={onClear} />
        </EmptyState>
    );
}
