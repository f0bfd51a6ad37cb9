import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Box } from '@/components/Box';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { HorizontalScrollView } from '@/components/HorizontalScrollView';
import { IconButton } from '@/components/IconButton';
import { PillGroup } from '@/components/PillGroup';
import { Screen } from '@/components/Screen';
import { RecentSearches } from '@/features/curation/components/RecentSearches';
import { useRecordSearch } from '@/features/curation/hooks/useRecentSearches';
import type { ScreenProps } from '@/navigation/routes';
import { SEARCH_SCOPES, type SearchQuery } from '@/types/query';

import { SearchField } from '../components/SearchField';
import { SearchResults } from '../components/SearchResults';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
    const { t } = useTranslation();
    const [query, setQuery] = useState<SearchQuery>({ text: '', scope: 'all' });
    // The field updates on each keystroke; the results render at a lower priority.
    const deferredQuery = useDeferredValue(query);
    const updateQuery = (change: Partial<SearchQuery>) => setQuery({ ...query, ...change });
    const recordSearch = useRecordSearch(query.text);

    return (
        <Screen>
            <Column gap="s" paddingTop="s">
                <Box flexDirection="row" alignItems="center" gap="s">
                    <IconButton
                        icon={ArrowLeft}
                        label={t('common.back')}
                        onPress={() => navigation.goBack()}
                    />
                    <SearchField
                        text={query.text}
                        onChangeText={(text) => updateQuery({ text })}
                        onSubmit={recordSearch}
                    />
                </Box>
                <HorizontalScrollView>
                    <PillGroup
                        label={t('search.scopeLabel')}
                        choices={SEARCH_SCOPES.map((value) => ({
                            value,
                            label: t(`search.scope.${value}`),
                        }))}
                        value={query.scope}
                        onChange={(scope) => updateQuery({ scope })}
                    />
                </HorizontalScrollView>
            </Column>
            {deferredQuery.text.trim() === '' ? (
                <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
                    <Column>
                        <RecentSearches onSelect={(text) => updateQuery({ text })}>
                            <EmptyState
                                icon={Search}
                                title={t('search.prompt.title')}
                                message={t('search.prompt.message')}
                            />
                        </RecentSearches>
                    </Column>
                </ScrollView>
            ) : (
                <SearchResults
                    query={deferredQuery}
                    onChangeFilter={(filter) => updateQuery({ filter })}
                    onSearchEverywhere={() => updateQuery({ scope: 'all' })}
                />
            )}
        </Screen>
    );
}
