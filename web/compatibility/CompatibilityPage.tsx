import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/i18n';
import { renderCompatibilityBody } from '@/services/compatibility/renderCompatibilityBody';

export function CompatibilityPage() {
    const { i18n } = useTranslation();
    const html = renderCompatibilityBody(resolveLanguage([i18n.language]));
    return <article className="prose" dangerouslySetInnerHTML={{ __html: html }} />;
}
