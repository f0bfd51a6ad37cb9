import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { PillGroup } from '@/components/PillGroup';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import type { YearInsights } from '@/services/insights/yearInsights';
import { useAppTheme } from '@/theme/theme';

const RANKING_KINDS = ['books', 'authors'] as const;
const BAR_HEIGHT = 6;
const COUNT_WIDTH = 40;

interface RankingRowProps {
    label: string;
    count: number;
    maxCount?: number;
    leading?: ReactNode;
    onPress?: () => void;
}

function RankingRow({ label, count, maxCount = count, leading, onPress }: RankingRowProps) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatNumber } = useFormatters();
    const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
    const rowProps = {
        'aria-label': t('insights.labeledCount', {
            label,
            highlights: t('insights.highlightCount', { count }),
        }),
        flexDirection: 'row',
        alignItems: 'center',
        gap: 'sm',
        paddingHorizontal: 'm',
        paddingVertical: 'sm',
    } as const;
    const content = (
        <>
            {leading}
            <Box flex={1} gap="s">
                <Text variant="captionStrong" numberOfLines={2}>
                    {label}
                </Text>
                <Svg width="100%" height={BAR_HEIGHT}>
                    <Rect {...barProps} width="100%" fill={colors.outline} />
                    <Rect
                        {...barProps}
                        width={`${(count / maxCount) * 100}%`}
                        fill={colors.accent}
                    />
                </Svg>
            </Box>
            <Text variant="caption" minWidth={COUNT_WIDTH} textAlign="right">
                {formatNumber(count)}
            </Text>
        </>
    );
    return onPress ? (
        <Touchable onPress={onPress} {...rowProps}>
            {content}
        </Touchable>
    ) : (
        <Box accessible role="img" {...rowProps}>
            {content}
        </Box>
    );
}

export function Rankings({ insights: { topBooks, topAuthors } }: { insights: YearInsights }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [kind, setKind] = useState<(typeof RANKING_KINDS)[number]>('books');

    const bookRows = topBooks.map((book) => (
        <RankingRow
            key={book.id}
            label={book.title}
            count={book.noteCount}
            maxCount={topBooks[0]?.noteCount}
            leading={<BookCover book={book} size="tiny" />}
            onPress={() => navigation.navigate('Book', { bookId: book.id })}
        />
    ));
    const authorRows = topAuthors.map(({ author, noteCount }) => (
        <RankingRow
            key={author}
            label={author}
            count={noteCount}
            maxCount={topAuthors[0]?.noteCount}
        />
    ));
    return (
        <Box gap="s">
            <PillGroup
                label={t('insights.ranking.label')}
                choices={RANKING_KINDS.map((value) => ({
                    value,
                    label: t(`insights.ranking.${value}`),
                }))}
                value={kind}
                onChange={setKind}
            />
            <RowGroup>
                {kind === 'books' ? bookRows : authorRows}
                {kind === 'authors' && topAuthors.length === 0 && (
                    <Text variant="caption" padding="m">
                        {t('insights.ranking.noAuthors')}
                    </Text>
                )}
            </RowGroup>
        </Box>
    );
}
