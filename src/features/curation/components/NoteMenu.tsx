import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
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
            actions={[
                {
                    icon: Trash,
                    label: t('curation.note.remove'),
                    description: t('curation.removeHint'),
                    isDestructive: true,
                    onPress: () => removeRecord(note.id, () => navigation.goBack()),
                },
            ]}
        />
    );
}
