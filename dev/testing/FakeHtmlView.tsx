import { Text } from 'react-native';

import type { HtmlViewProps } from '@/types/htmlView';

/** Shows the document's source as text. */
export function FakeHtmlView({ html, label }: HtmlViewProps) {
    return <Text aria-label={label}>{html}</Text>;
}
