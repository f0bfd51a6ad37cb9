import type { HtmlTagDescriptor, Plugin } from 'vite';

import { buildContentSecurityPolicy } from './contentSecurityPolicy';
import { renderIconSvg, renderTokenStyles } from './tokenStyles';

const SETUP_PAGE_PATH = '/setup/index.html';

/** Adds to the head of each page its encoding, Content-Security-Policy, icon and design tokens. */
export function createHeadPlugin(apiUrl: string | undefined): Plugin {
    return {
        name: 'linekept-head',
        transformIndexHtml(_html, { path, server }): HtmlTagDescriptor[] {
            const policy = buildContentSecurityPolicy({
                apiOrigin: apiUrl && path === SETUP_PAGE_PATH ? new URL(apiUrl).origin : undefined,
                isDevelopment: server !== undefined,
            });
            const iconUrl = `data:image/svg+xml,${encodeURIComponent(renderIconSvg())}`;
            return [
                { tag: 'meta', attrs: { charset: 'utf-8' } },
                {
                    tag: 'meta',
                    attrs: { 'http-equiv': 'Content-Security-Policy', content: policy },
                },
                { tag: 'link', attrs: { rel: 'icon', href: iconUrl } },
                { tag: 'style', children: renderTokenStyles() },
            ];
        },
    };
}
