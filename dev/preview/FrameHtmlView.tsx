import type { HtmlViewProps } from '@/types/htmlView';

export function FrameHtmlView({ html, label }: HtmlViewProps) {
    return <iframe title={label} srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
