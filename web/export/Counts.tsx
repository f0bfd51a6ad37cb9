import { useTranslation } from 'react-i18next';

import type { ImportProgress } from '@/types/import';

const COUNT_NAMES = ['bookCount', 'noteCount', 'skippedCount'] as const;

export function Counts(counts: Pick<ImportProgress, (typeof COUNT_NAMES)[number]>) {
    const { t, i18n } = useTranslation();
    return (
        <dl className="counts">
            {COUNT_NAMES.map((name) => (
                <div key={name}>
                    <dt>{t(`exportPage.counts.${name}`, { count: counts[name] })}</dt>
                    <dd>{counts[name].toLocaleString(i18n.language)}</dd>
                </div>
            ))}
        </dl>
    );
}
