import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getPassage } from '@/services/notes/noteText';
import type { Note } from '@/types/library';

/** Opens the note on top of the current screen, also when that is another note. */
export function PassageLink({ note, details }: { note: Note; details: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card>
            <Touchable
                onPress={() =>
                    navigation.dispatch(StackActions.push('NoteDetail', { noteId: note.id }))
                }
                accessibilityHint={t('note.openHint')}
                padding="m"
                gap="s"
            >
                <MarkedText text={getPassage(note)} variant="passage" numberOfLines={4} />
                <Text variant="small" numberOfLines={1}>
                    {details}
                </Text>
            </Touchable>
        </Card>
    );
}
