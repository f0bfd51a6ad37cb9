import Braces from 'lucide-react-native/icons/braces';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/components/haptics';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ExportFormat } from '@/services/exportFile/exportFileName';

const FORMAT_ICONS = { markdown: FileText, json: Braces };
const TILE_BORDER_WIDTH = 2;

interface FormatTileProps {
    format: ExportFormat;
    isSelected: boolean;
    onPress: () => void;
}

export function FormatTile({ format, isSelected, onPress }: FormatTileProps) {
    const { t } = useTranslation();
    const isLargeText = useIsLargeText();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
                playSelectionHaptic();
                onPress();
            }}
            flexGrow={1}
            flexBasis={isLargeText ? '100%' : 0}
            gap="xs"
            padding="m"
            borderRadius="tile"
            borderWidth={TILE_BORDER_WIDTH}
            borderColor={isSelected ? 'action' : 'outline'}
        >
            {!isLargeText && (
                <IconTile icon={FORMAT_ICONS[format]} color={isSelected ? 'accent' : undefined} />
            )}
            <Text variant="bodyStrong" marginTop="xs">
                {t(`export.format.${format}.title`)}
            </Text>
            <Text variant="caption">{t(`export.format.${format}.description`)}</Text>
        </Touchable>
    );
}
