import { HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
    aspectRatio,
    background,
    clipShape,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    kerning,
    layoutPriority,
    lineLimit,
    minimumScaleFactor,
    padding,
    resizable,
    textCase,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { WidgetContent, WidgetEntry, WidgetNote, WidgetSize } from '../../widgets/widgets';
import { INITIAL_CONTENT, PALETTES } from './layoutProps';

interface LayoutProps {
    palettes: typeof PALETTES;
    contents: Partial<Record<WidgetSize, WidgetContent>> & { small: WidgetContent };
}

/** Serialized by Babel: it can use only its parameters and the components of @expo/ui. */
function DailyPickLayout({ palettes, contents }: LayoutProps, environment: WidgetEnvironment) {
    'widget';
    const sizesByFamily: Record<string, WidgetSize> = {
        systemMedium: 'medium',
        systemLarge: 'large',
        systemExtraLarge: 'extraLarge',
        accessoryRectangular: 'lockScreen',
        accessoryInline: 'lockScreenInline',
    };
    const size = sizesByFamily[environment.widgetFamily ?? ''] ?? 'small';
    const content = contents[size] ?? contents.small;
    const colors = palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
    const isOnLockScreen = size === 'lockScreen' || size === 'lockScreenInline';
    const surface = isOnLockScreen ? 'clear' : colors.surfaceRaised;
    // iOS 16 has neither content margins nor container backgrounds.
    const surfaceModifiers = environment.widgetContentMargins
        ? [containerBackground(surface, 'widget')]
        : [padding({ all: isOnLockScreen ? 0 : 16 }), background(surface)];
    const unbounded = 10_000;

    const renderRoot = (children: ReactNode) => (
        <VStack
            alignment="leading"
            spacing={6}
            modifiers={[
                frame({ maxWidth: unbounded, maxHeight: unbounded, alignment: 'topLeading' }),
                ...surfaceModifiers,
                widgetURL(content.url),
            ]}
        >
            {children}
        </VStack>
    );

    const renderCaption = (text: string, color: string, weight: 'regular' | 'semibold') => (
        <Text modifiers={[font({ size: 12, weight }), foregroundStyle(color), lineLimit(1)]}>
            {text}
        </Text>
    );

    const renderPassage = (fontSize: number, lineCount: number) => (
        <Text
            modifiers={[
                font({ size: fontSize, design: 'serif' }),
                foregroundStyle(colors.contentPrimary),
                lineLimit(lineCount),
                minimumScaleFactor(0.8),
                layoutPriority(1),
            ]}
        >
            {content.text}
        </Text>
    );

    const renderCover = ({ cover, bookTitle }: WidgetNote, width: number) => {
        const shape = [frame({ width, height: width * 1.5 }), clipShape('roundedRectangle', 4)];
        if (cover.imageUri) {
            const scaling = [resizable(), aspectRatio({ contentMode: 'fill' })];
            return <Image uiImage={cover.imageUri} modifiers={[...scaling, ...shape]} />;
        }
        const titleModifiers = [
            font({ size: width * 0.135, design: 'serif', weight: 'semibold' }),
            foregroundStyle(colors.coverTitle),
            lineLimit(4),
            padding({ all: width * 0.1 }),
        ];
        return (
            <ZStack alignment="topLeading" modifiers={shape}>
                <VStack spacing={0}>
                    <Rectangle modifiers={[foregroundStyle(cover.background)]} />
                    <Rectangle
                        modifiers={[foregroundStyle(cover.band), frame({ height: width * 0.4 })]}
                    />
                </VStack>
                {width > 40 && <Text modifiers={titleModifiers}>{bookTitle}</Text>}
            </ZStack>
        );
    };

    // The system tints lock-screen widgets, so they set no colors.
    if (isOnLockScreen) {
        const modifiers = [font({ size: 14, design: 'serif' }), minimumScaleFactor(0.8)];
        return renderRoot(<Text modifiers={modifiers}>{content.text}</Text>);
    }

    const label = (
        <Text
            modifiers={[
                font({ size: 12, weight: 'semibold' }),
                kerning(1),
                foregroundStyle(colors.accent),
                textCase('uppercase'),
            ]}
        >
            {content.label}
        </Text>
    );
    if (content.kind === 'message') {
        return renderRoot([label, renderPassage(16, 5)]);
    }

    const isDetailed = size === 'large' || size === 'extraLarge';
    const annotationModifiers = [
        font({ size: 13 }),
        foregroundStyle(colors.contentSecondary),
        lineLimit(2),
    ];
    const book = (
        <HStack spacing={10}>
            {size === 'large' && renderCover(content, 30)}
            <VStack alignment="leading" spacing={2}>
                {renderCaption(content.bookTitle, colors.contentPrimary, 'semibold')}
                {renderCaption(content.bookDetails, colors.contentSecondary, 'regular')}
            </VStack>
        </HStack>
    );
    return renderRoot(
        <HStack spacing={size === 'extraLarge' ? 24 : 14}>
            {size === 'medium' && renderCover(content, 72)}
            {size === 'extraLarge' && renderCover(content, 160)}
            <VStack alignment="leading" spacing={isDetailed ? 8 : 2}>
                {isDetailed && label}
                {renderPassage(content.fontSize, content.lineCount)}
                {content.annotation !== '' && (
                    <Text modifiers={annotationModifiers}>{content.annotation}</Text>
                )}
                <Spacer minLength={0} />
                {isDetailed ? book : renderCaption(content.bookTitle, colors.accent, 'semibold')}
            </VStack>
        </HStack>,
    );
}

const widget = createWidget<LayoutProps>('DailyPickWidget', DailyPickLayout, {
    palettes: PALETTES,
    contents: { small: INITIAL_CONTENT },
});

export function setTimeline(entries: readonly WidgetEntry[]): void {
    widget.updateTimeline(
        entries.map(({ startsAt, contents }) => ({
            date: new Date(startsAt),
            props: { palettes: PALETTES, contents },
        })),
    );
}
