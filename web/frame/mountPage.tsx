import { LucideProvider } from 'lucide-react';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n';

import '../styles/base.css';
import '../styles/frame.css';
import '../styles/components.css';
import { Frame } from './Frame';
import { loadLanguage } from './language';
import type { PageId } from './pages';

/** Renders `page` inside the site's header and footer, in the element with id `root`. */
export function mountPage(pageId: PageId, page: ReactNode): void {
    const container = document.getElementById('root');
    if (!container) throw new Error(`The HTML of page "${pageId}" has no element with id "root"`);

    createRoot(container).render(
        <StrictMode>
            <I18nextProvider i18n={createI18n(loadLanguage())}>
                <LucideProvider strokeWidth={1.75}>
                    <Frame pageId={pageId}>{page}</Frame>
                </LucideProvider>
            </I18nextProvider>
        </StrictMode>,
    );
}
