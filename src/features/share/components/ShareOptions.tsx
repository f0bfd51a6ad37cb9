import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { PillGroup } from '@/components/PillGroup';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatNoteAsText, getSecondaryText } from '@/services/notes/noteText';
import type { NoteWithBook } from '@/types/library';

import { useShareNote } from '../hooks/useShareNote';
import { CARD_STYLES, type CardStyle, ShareCard } from './ShareCard';

export function ShareOptions({ note }: { note: NoteWithBook }) {
    const { t } = useTranslation();
    const copyText = useCopyText();
    const [cardStyle, setCardStyle] = useState<CardStyle>('ink');
    const [includesAnnotation, setIncludesAnnotation] = useState(false);
    const text = formatNoteAsText(note, { includesAnnotation });
    const { cardRef, shareNote, isSharingImage, hasFailed } = useShareNote(text);
    const buttonBasis = useIsLargeText() ? '100%' : 0;
    return (
        <>
            <Card borderRadius="tile" overflow="hidden">
                {/* Android cannot capture a view that it has flattened into its parent. */}
                <View ref={cardRef} collapsable={false}>
                    <ShareCard
                        note={note}
                        cardStyle={cardStyle}
                        includesAnnotation={includesAnnotation}
                    />
                </View>
            </Card>
            <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
                <PillGroup
                    label={t('share.cardStyle')}
                    choices={CARD_STYLES.map((value) => ({ value, label: t(`share.${value}`) }))}
                    value={cardStyle}
                    onChange={setCardStyle}
                />
                {getSecondaryText(note) && (
                    <Box flexDirection="row" alignItems="center" gap="s">
                        <Text variant="caption">{t('share.includeNote')}</Text>
                        <Toggle
                            label={t('share.includeNote')}
                            isOn={includesAnnotation}
                            onChange={setIncludesAnnotation}
                        />
                    </Box>
                )}
            </Box>
            {hasFailed && <ErrorText>{t('share.error')}</ErrorText>}
            <Button
                icon={ImageIcon}
                label={t('share.shareImage')}
                isLoading={isSharingImage}
                onPress={() => shareNote('image')}
            />
            <Box flexDirection="row" flexWrap="wrap" gap="s">
                <Box flexGrow={1} flexBasis={buttonBasis}>
                    <Button
                        variant="secondary"
                        label={t('share.shareText')}
                        onPress={() => shareNote('text')}
                    />
                </Box>
                <Box flexGrow={1} flexBasis={buttonBasis}>
                    <Button
                        variant="secondary"
                        label={t('common.copy')}
                        onPress={() => copyText(text)}
                    />
                </Box>
            </Box>
        </>
    );
}
