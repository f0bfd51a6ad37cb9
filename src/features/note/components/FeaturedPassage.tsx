import { MarkedText } from '@/components/MarkedText';
import type { TextProps } from '@/components/Text';

const MAX_TINTED_LENGTH = 280;

interface FeaturedPassageProps extends Omit<TextProps, 'children'> {
    text: string;
    variant: 'passageFeatured' | 'passageDetail';
}

/** A short passage is large and tinted; a long one is set as plain reading text. */
export function FeaturedPassage({ text, variant, ...textProps }: FeaturedPassageProps) {
    const isShort = text.length <= MAX_TINTED_LENGTH;
    return (
        <MarkedText
            text={text}
            ranges={isShort ? [{ start: 0, end: text.length }] : []}
            variant={isShort ? variant : 'passageLong'}
            // A tinted passage at 160% is still larger than a plain one at 200%.
            maxFontSizeMultiplier={isShort ? 1.6 : undefined}
            {...textProps}
        />
    );
}
