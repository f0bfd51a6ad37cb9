import { Box, Column, Image, Row, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
    background,
    cornerRadius,
    fillMaxSize,
    height,
    openURL,
    padding,
    paddingAll,
    size,
    width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { WidgetContent, WidgetNote, Widgets } from '../../widgets/widgets';
import { INITIAL_CONTENT, PALETTES } from './layoutProps';

interface LayoutProps {
    palettes: typeof PALETTES;
    /** Android does not tell a layout its size, so each size is a separate widget. */
    widgetSize: 'small' | 'medium' | 'large';
    content: WidgetContent;
    /** Each replaces `content` from its start time. In time order. */
    laterEntries?: { startsAt: number; content: WidgetContent }[];
}

/** Serialized by Babel: it can use only its parameters and the components of @expo/ui. */
function DailyPickLayout(
    { palettes, widgetSize, content: firstContent, laterEntries }: LayoutProps,
    environment: WidgetEnvironment,
) {
    'widget';
    const content =
        laterEntries?.findLast(({ startsAt }) => startsAt <= Date.now())?.content ?? firstContent;
    const colors = palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];

    const renderRoot = (children: ReactNode) => (
        <Box
            modifiers={[
                fillMaxSize(),
                background(colors.surfaceRaised),
                cornerRadius(24),
                paddingAll(16),
                openURL(content.url),
            ]}
        >
            {children}
        </Box>
    );

    const renderText = (text: string, color: string, fontSize: number, maxLines: number) => (
        <Text color={color} style={{ fontSize }} maxLines={maxLines}>
            {text}
        </Text>
    );

    const renderHeading = (text: string, color: string) => (
        <Text color={color} style={{ fontSize: 12, fontWeight: 'bold' }} maxLines={1}>
            {text}
        </Text>
    );

    const renderCover = ({ cover, bookTitle }: WidgetNote, coverWidth: number) => {
        const shape = [size(coverWidth, coverWidth * 1.5), cornerRadius(4)];
        if (cover.imageUri) {
            return <Image source={{ uri: cover.imageUri }} contentScale="crop" modifiers={shape} />;
        }
        return (
            <Box
                contentAlignment="bottomStart"
                modifiers={[...shape, background(cover.background)]}
            >
                <Box modifiers={[size(coverWidth, 12), background(cover.band)]} />
                <Box modifiers={[fillMaxSize(), paddingAll(6)]}>
                    {coverWidth > 40 && renderText(bookTitle, colors.coverTitle, 10, 4)}
                </Box>
            </Box>
        );
    };

    const label = renderHeading(content.label.toUpperCase(), colors.accent);
    const gap = <Spacer modifiers={[height(8)]} />;
    if (content.kind === 'message') {
        const message = renderText(content.text, colors.contentPrimary, 15, 5);
        return renderRoot(<Column>{[label, gap, message]}</Column>);
    }

    const isLarge = widgetSize === 'large';
    const book = (
        <Row verticalAlignment="center">
            {renderCover(content, 28)}
            <Spacer modifiers={[width(10)]} />
            <Column>
                {renderHeading(content.bookTitle, colors.contentPrimary)}
                {renderText(content.bookDetails, colors.contentSecondary, 12, 1)}
            </Column>
        </Row>
    );
    // The renderer ignores `weight`, so the footer is a second layer that the text is padded from.
    const textInset = widgetSize === 'medium' ? 78 : 0;
    return renderRoot([
        widgetSize === 'medium' && (
            <Column verticalArrangement="center" modifiers={[fillMaxSize()]}>
                {renderCover(content, 64)}
            </Column>
        ),
        <Column key="text" modifiers={[fillMaxSize(), padding(textInset, 0, 0, isLarge ? 48 : 18)]}>
            {isLarge && [label, gap]}
            {renderText(content.text, colors.contentPrimary, content.fontSize, content.lineCount)}
            {content.annotation !== '' && [
                gap,
                renderText(content.annotation, colors.contentSecondary, 13, 2),
            ]}
        </Column>,
        <Column
            key="footer"
            verticalArrangement="bottom"
            modifiers={[fillMaxSize(), padding(textInset, 0, 0, 0)]}
        >
            {isLarge ? book : renderHeading(content.bookTitle, colors.accent)}
        </Column>,
    ]);
}

function createSizedWidget(name: string, widgetSize: LayoutProps['widgetSize']) {
    const initialProps = { palettes: PALETTES, widgetSize, content: INITIAL_CONTENT };
    return { widgetSize, widget: createWidget<LayoutProps>(name, DailyPickLayout, initialProps) };
}

const sizedWidgets = [
    createSizedWidget('SmallPickWidget', 'small'),
    createSizedWidget('MediumPickWidget', 'medium'),
    createSizedWidget('LargePickWidget', 'large'),
];

/** Android has no timeline, so the layout selects the current entry each time that it is drawn. */
export const setTimeline: Widgets['setTimeline'] = ([firstEntry, ...laterEntries]) => {
    for (const { widget, widgetSize } of sizedWidgets) {
        widget.updateSnapshot({
            palettes: PALETTES,
            widgetSize,
            content: firstEntry.contents[widgetSize],
            laterEntries: laterEntries.map(({ startsAt, contents }) => ({
                startsAt,
                content: contents[widgetSize],
            })),
        });
    }
};
