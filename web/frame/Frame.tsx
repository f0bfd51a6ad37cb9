import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSelect } from './LanguageSelect';
import { getPageUrl, PAGE_IDS, type PageId } from './pages';

export function Frame({ pageId, children }: { pageId: PageId; children: ReactNode }) {
    const { t, i18n } = useTranslation();
    const title = t(`exportPage.frame.pages.${pageId}`);

    useEffect(() => {
        document.documentElement.lang = i18n.language;
        document.title = `${title} · Linekept`;
    }, [i18n.language, title]);

    return (
        <div className="frame">
            <header className="frame-header">
                <a className="wordmark" href={getPageUrl(pageId, 'export')}>
                    <mark>Linekept</mark>
                </a>
                <nav>
                    {PAGE_IDS.map((targetPageId) => (
                        <a
                            key={targetPageId}
                            href={getPageUrl(pageId, targetPageId)}
                            aria-current={targetPageId === pageId ? 'page' : undefined}
                        >
                            {t(`exportPage.frame.pages.${targetPageId}`)}
                        </a>
                    ))}
                </nav>
                <LanguageSelect />
            </header>
            <main>{children}</main>
            {pageId !== 'compatibility' && (
                <footer className="frame-footer">{t('compatibility.trademarks')}</footer>
            )}
        </div>
    );
}
