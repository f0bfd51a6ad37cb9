import PenLine from 'lucide-react-native/icons/pen-line';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { MarkedText } from '@/components/MarkedText';
import type { TextRange } from '@/types/query';

interface AnnotationLineProps {
    text: string;
    ranges?: TextRange[];
    allowFontScaling?: boolean;
}

export function AnnotationLine(props: AnnotationLineProps) {
    return (
        <Box flexDirection="row" gap="s">
            <Box paddingTop="xxs">
                <Icon icon={PenLine} size="small" color="contentMuted" />
            </Box>
            <MarkedText {...props} variant="caption" flex={1} numberOfLines={4} />
        </Box>
    );
}
