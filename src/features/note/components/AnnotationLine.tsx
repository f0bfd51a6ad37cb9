import PenLine from 'lucide-react-native/icons/pen-line';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { isRightToLeft, MarkedText } from '@/components/MarkedText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TextRange } from '@/types/query';

interface AnnotationLineProps {
    text: string;
    ranges?: TextRange[];
    allowFontScaling?: boolean;
}

export function AnnotationLine(props: AnnotationLineProps) {
    const isLargeText = useIsLargeText() && props.allowFontScaling !== false;
    return (
        <Box flexDirection={isRightToLeft(props.text) ? 'row-reverse' : 'row'} gap="s">
            <Box paddingTop={isLargeText ? 'sm' : 'xxs'}>
                <Icon icon={PenLine} size="small" color="contentMuted" />
            </Box>
            <MarkedText {...props} variant="caption" flex={1} numberOfLines={4} />
        </Box>
    );
}
