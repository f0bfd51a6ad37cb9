import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '@/types/htmlView';

export function NativeHtmlView({ html, label }: HtmlViewProps) {
    return (
        <WebView
            source={{ html }}
            // The library requires this for an `html` source.
            originWhitelist={['*']}
            javaScriptEnabled={false}
            // The document already applies the font scale, which Android would apply again.
            textZoom={100}
            accessibilityLabel={label}
            // The default is white, which flashes in the dark theme.
            style={{ backgroundColor: 'transparent' }}
        />
    );
}
