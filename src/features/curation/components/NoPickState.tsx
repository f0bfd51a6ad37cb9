import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';

/** Explains that every note is excluded from picks, or else renders `children`. */
export function NoPickState({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useLibraryQuery(['areAllNotesExcluded'], ({ pickExclusions }) =>
        pickExclusions.areAllNotesExcluded(),
    );
    const explanation = (
        <EmptyState
            icon={EyeOff}
            title={t('curation.picks.emptyTitle')}
            message={t('curation.picks.emptyMessage')}
        >
            <Button
                label={t('curation.picks.emptyAction')}
                onPress={() => navigation.navigate('PickSettings')}
            />
        </EmptyState>
    );
    return (
        <QueryView query={query}>
            {(areAllExcluded) => (areAllExcluded ? explanation : children)}
        </QueryView>
    );
}
