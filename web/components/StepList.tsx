import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';

interface StepListProps {
    steps: readonly { title: string; detail: string }[];
    /** Steps before this index are shown as done. */
    currentIndex: number;
}

export function StepList({ steps, currentIndex }: StepListProps) {
    const { t } = useTranslation();
    return (
        <ol className="row-group">
            {steps.map(({ title, detail }, index) => (
                <li
                    key={title}
                    className="row"
                    aria-current={index === currentIndex ? 'step' : undefined}
                >
                    {index < currentIndex ? (
                        <span className="badge badge-positive">
                            <Check size={16} role="img" aria-label={t('exportPage.frame.done')} />
                        </span>
                    ) : (
                        <span className="badge" aria-hidden>
                            {index + 1}
                        </span>
                    )}
                    <div>
                        <strong>{title}</strong>
                        <p>{detail}</p>
                    </div>
                </li>
            ))}
        </ol>
    );
}
