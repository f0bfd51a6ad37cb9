import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useAppTheme } from '@/theme/theme';
import type { TextRange } from '@/types/query';

import { Text, type TextProps } from './Text';

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08FF]/u;

/** True when the first letter of `text` is in a right-to-left script. */
export function isRightToLeft(text: string): boolean {
    return STARTS_RIGHT_TO_LEFT.test(text);
}

/** A tinted span inside a `Text`, whose font it inherits. */
export function Mark({ children }: { children: string }) {
    const { colors } = useAppTheme();
    return (
        <NativeText
            testID="mark"
            style={{ backgroundColor: colors.textHighlight, color: colors.contentPrimary }}
        >
            {children}
        </NativeText>
    );
}

interface MarkedTextProps extends Omit<TextProps, 'children'> {
    text: string;
    /** Sorted and disjoint. */
    ranges?: readonly TextRange[];
}

/** Text from a book or the user, aligned by its own script, with `ranges` tinted. */
export function MarkedText({ text, ranges = [], ...textProps }: MarkedTextProps) {
    const spans: ReactNode[] = [];
    let offset = 0;
    for (const { start, end } of ranges) {
        spans.push(text.slice(offset, start), <Mark key={start}>{text.slice(start, end)}</Mark>);
        offset = end;
    }
    return (
        <Text textAlign={isRightToLeft(text) ? 'right' : 'auto'} {...textProps}>
            {spans}
            {text.slice(offset)}
        </Text>
    );
}
