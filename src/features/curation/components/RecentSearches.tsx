import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

import { useRecentSearches } from '../hooks/useRecentSearches';

interface RecentSearchesProps {
    onSelect: (text: string) => void;
    /** Rendered when there are no recent searches. */
    children: ReactNode;
}

export function RecentSearches({ onSelect, children }: RecentSearchesProps) {
    const { t } = useTranslation();
    const { searches, clearSearches } = useRecentSearches();
    if (!searches?.length) return children;
    return (
        <Box gap="s">
            <RowGroup label={t('curation.recentSearches.title')}>
                {searches.map((text) => (
                    <Row
                        key={text}
                        leading={<Icon icon={Clock} color="contentMuted" />}
                        label={text}
                        hasChevron={false}
                        onPress={() => onSelect(text)}
                    />
                ))}
            </RowGroup>
            <Button
                variant="plain"
                label={t('curation.recentSearches.clear')}
                onPress={() => clearSearches()}
            />
        </Box>
    );
}
