import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
import { spacing } from '@/theme/tokens';
import type { NoteWithBook } from '@/types/library';

import { useShareNote } from '../hooks/useShareNote';
import { CARD_STYLES, type CardStyle, ShareCard } from './ShareCard';

/** The height of the rest of the sheet, and of the gap above it, with regular and large text. */
const CONTROLS_HEIGHT = 296;
const LARGE_TEXT_CONTROLS_HEIGHT = 420;
const MIN_PREVIEW_HEIGHT = 200;

/** A taller card scrolls inside its preview, so that the buttons stay on screen. */
function useMaxPreviewHeight(): number {
    const { height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const controlsHeight = useIsLargeText() ? LARGE_TEXT_CONTROLS_HEIGHT : CONTROLS_HEIGHT;
    const availableHeight = height - top - Math.max(bottom, spacing.m) - controlsHeight;
    return Math.max(MIN_PREVIEW_HEIGHT, availableHeight);
}

export function ShareOptions({ note }: { note: NoteWithBook }) {
    const { t } = useTranslation();
    const copyText = useCopyText();
    const [cardStyle, setCardStyle] = useState<CardStyle>('ink');
    const [includesAnnotation, setIncludesAnnotation] = useState(false);
    const text = formatNoteAsText(note, { includesAnnotation });
    const { cardRef, shareNote, isSharingImage, hasFailed } = useShareNote(text);
    const maxPreviewHeight = useMaxPreviewHeight();
    const buttonBasis = useIsLargeText() ? '100%' : 0;
    return (
        <>
            <Card borderRadius="tile" overflow="hidden">
                <ScrollView
                    nestedScrollEnabled
                    bounces={false}
                    style={{ maxHeight: maxPreviewHeight }}
                >
                    {/* Android cannot capture a view that it has flattened into its parent. */}
                    <View ref={cardRef} collapsable={false}>
                        <ShareCard
                            note={note}
                            cardStyle={cardStyle}
                            includesAnnotation={includesAnnotation}
                        />
                    </View>
                </ScrollView>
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
