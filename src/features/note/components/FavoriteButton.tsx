import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/components/IconButton';
import { showToast } from '@/components/toast';
import { useLibrary } from '@/hooks/useLibrary';
import type { Note } from '@/types/library';

import { useFavorite } from '../hooks/useFavorite';

interface FavoriteButtonProps extends Pick<IconButtonProps, 'variant'> {
    note: Note;
    /** For a list that the note leaves when it stops being a favorite. */
    offersUndo?: boolean;
}

export function FavoriteButton({ note, variant, offersUndo = false }: FavoriteButtonProps) {
    const { t } = useTranslation();
    const { isReadOnly } = useLibrary();
    const { isFavorite, setFavorite } = useFavorite(note);

    function toggleFavorite() {
        setFavorite(!isFavorite);
        if (isFavorite && offersUndo && !isReadOnly) {
            showToast(t('note.favoriteRemoved'), {
                label: t('common.undo'),
                onPress: () => setFavorite(true),
            });
        }
    }

    return (
        <IconButton
            icon={Heart}
            label={t(isFavorite ? 'note.removeFavorite' : 'note.addFavorite')}
            variant={variant}
            color={isFavorite ? 'accent' : undefined}
            isIconFilled={isFavorite}
            onPress={toggleFavorite}
        />
    );
}
