import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { NoteWithBook } from '@/types/library';

import { useRemoval } from '../hooks/useRemoval';
import { MoreMenu } from './MoreMenu';

export function NoteMenu({ note }: { note: NoteWithBook }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { removeRecord } = useRemoval('note');
    return (
        <MoreMenu
            title={note.book.title}
            removeLabel={t('curation.note.remove')}
            onRemove={() => removeRecord(note.id, () => navigation.goBack())}
        />
    );
}
