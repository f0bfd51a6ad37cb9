import Svg, { Path, Rect } from 'react-native-svg';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useAppTheme } from '@/theme/theme';

/** An eReader joined to a phone by a cable. */
export function EReaderIllustration() {
    const { colors } = useAppTheme();
    const isLargeText = useIsLargeText();
    const scale = useIsShortWindow() || isLargeText ? 0.65 : 1;
    const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeWidth: 4 } as const;
    return (
        <Svg aria-hidden width={244 * scale} height={174 * scale} viewBox="0 0 244 174">
            <Path
                d="M56 140v12q0 17 18 17h116q18 0 18-17v-12"
                stroke={colors.accent}
                {...strokeProps}
            />
            <Rect width={112} height={142} rx={12} fill={colors.action} />
            <Rect x={10} y={10} width={92} height={112} rx={3} fill={colors.surfaceRaised} />
            <Rect x={17} y={45} width={66} height={10} fill={colors.textHighlight} />
            <Path
                d="M21 26h70M21 38h62M21 50h58M21 62h70M21 74h62M21 86h68M21 98h36"
                stroke={colors.contentMuted}
                opacity={0.6}
                {...strokeProps}
            />
            <Rect
                x={176}
                y={13}
                width={64}
                height={127}
                rx={13}
                stroke={colors.action}
                {...strokeProps}
            />
            <Rect x={184} y={38} width={48} height={52} rx={7} fill={colors.surfaceMuted} />
            <Path
                d="M192 52h32M192 64h28M192 76h16"
                stroke={colors.yellow}
                {...strokeProps}
                strokeWidth={6}
            />
        </Svg>
    );
}
