import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import type { NoteWithBook } from '@/types/library';

import { useAnotherNote } from '../hooks/useAnotherNote';

interface AnotherNoteSwitcherProps {
    pick: NoteWithBook;
    renderCard: (note: NoteWithBook, label: string) => ReactNode;
}

/** Shows the pick, or after "Show another" a different note. The pick itself never changes. */
export function AnotherNoteSwitcher({ pick, renderCard }: AnotherNoteSwitcherProps) {
    const { t } = useTranslation();
    const { anotherNote, showAnother, showPick } = useAnotherNote(pick.id);
    return (
        <>
            {renderCard(
                anotherNote ?? pick,
                t(anotherNote ? 'curation.another.label' : 'home.pick'),
            )}
            <Box flexDirection="row" flexWrap="wrap" justifyContent="center" marginTop="xs">
                {anotherNote && (
                    <Button
                        shape="pill"
                        variant="plain"
                        label={t('curation.another.back')}
                        accessibilityLabel={t('curation.another.backLabel')}
                        onPress={showPick}
                    />
                )}
                <Button
                    shape="pill"
                    variant="plain"
                    icon={Shuffle}
                    label={t('curation.another.show')}
                    onPress={() => showAnother()}
                />
            </Box>
        </>
    );
}
