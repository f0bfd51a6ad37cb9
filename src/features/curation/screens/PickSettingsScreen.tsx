import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import type { BookPreview } from '@/types/library';

import { usePickExclusions } from '../hooks/usePickExclusions';

function ExcludedBookRow({ book, onInclude }: { book: BookPreview; onInclude: () => void }) {
    const { t } = useTranslation();
    return (
        <Row
            leading={<BookCover book={book} size="small" />}
            label={book.title}
            description={book.author}
            trailing={
                <Button
                    shape="pill"
                    variant="secondary"
                    label={t('curation.picks.include')}
                    accessibilityLabel={t('curation.picks.includeNamed', { name: book.title })}
                    onPress={onInclude}
                />
            }
        />
    );
}

export function PickSettingsScreen() {
    const { t } = useTranslation();
    const { query, setBookExcluded, setShortHighlightsExcluded } = usePickExclusions();
    return (
        <ScrollScreen bar={<NavigationBar />}>
            <PageHeader title={t('curation.picks.title')} subtitle={t('curation.picks.subtitle')} />
            <QueryView query={query}>
                {({ excludedBooks, areShortHighlightsExcluded }) => (
                    <>
                        <RowGroup>
                            <Row
                                icon={Scissors}
                                label={t('curation.picks.skipShort')}
                                description={t('curation.picks.skipShortHint')}
                                trailing={
                                    <Toggle
                                        label={t('curation.picks.skipShort')}
                                        isOn={areShortHighlightsExcluded}
                                        onChange={setShortHighlightsExcluded}
                                    />
                                }
                            />
                        </RowGroup>
                        <RowGroup label={t('curation.picks.leftOut')}>
                            {excludedBooks.map((book) => (
                                <ExcludedBookRow
                                    key={book.id}
                                    book={book}
                                    onInclude={() => setBookExcluded(book.id, false)}
                                />
                            ))}
                            {excludedBooks.length === 0 && (
                                <Text variant="caption" padding="m">
                                    {t('curation.picks.noneLeftOut')}
                                </Text>
                            )}
                        </RowGroup>
                    </>
                )}
            </QueryView>
        </ScrollScreen>
    );
}
