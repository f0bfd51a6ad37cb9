import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/ScrollScreen';
import { NoteMenu } from '@/features/curation/components/NoteMenu';
import { RelatedNotes } from '@/features/insights/components/RelatedNotes';
import { ReviewButton } from '@/features/review/components/ReviewButton';
import { ShareButton } from '@/features/share/components/ShareButton';
import { useCopyText } from '@/hooks/useCopyText';
import type { ScreenProps } from '@/navigation/routes';
import { formatNoteAsText } from '@/services/notes/noteText';

import { FavoriteButton } from '../components/FavoriteButton';
import { NoteBody } from '../components/NoteBody';
import { useNoteDetail } from '../hooks/useNoteDetail';

export function NoteDetailScreen({ route, navigation }: ScreenProps<'NoteDetail'>) {
    const { t } = useTranslation();
    const query = useNoteDetail(route.params.noteId);
    const copyText = useCopyText();

    if (!query.data) {
        return (
            <ScrollScreen bar={<NavigationBar />}>
                <QueryView query={query}>
                    {() => (
                        <EmptyState
                            icon={FileQuestionMark}
                            title={t('note.missing.title')}
                            message={t('note.missing.message')}
                        >
                            <Button
                                label={t('note.missing.action')}
                                onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
                            />
                        </EmptyState>
                    )}
                </QueryView>
            </ScrollScreen>
        );
    }

    const { note, position } = query.data;
    const showNote = (noteId: string | null) => noteId && navigation.setParams({ noteId });
    const bar = (
        <NavigationBar
            title={t('note.position', { number: position.index + 1, total: position.noteCount })}
        >
            <IconButton
                icon={Copy}
                label={t('common.copy')}
                onPress={() => copyText(formatNoteAsText(note, { includesAnnotation: true }))}
            />
            <NoteMenu note={note} />
        </NavigationBar>
    );
    const footer = (
        <Box flexDirection="row" alignItems="center" gap="s">
            <FavoriteButton note={note} />
            <ShareButton note={note} />
            <ReviewButton note={note} alignment="flex-start" />
            <IconButton
                icon={ChevronLeft}
                label={t('note.previous')}
                isDisabled={!position.previousId}
                onPress={() => showNote(position.previousId)}
            />
            <IconButton
                icon={ChevronRight}
                label={t('note.next')}
                isDisabled={!position.nextId}
                onPress={() => showNote(position.nextId)}
            />
        </Box>
    );
    return (
        <ScrollScreen bar={bar} footer={footer} contentKey={note.id}>
            <NoteBody note={note} />
            <RelatedNotes note={note} />
        </ScrollScreen>
    );
}
