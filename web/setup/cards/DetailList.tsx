import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export interface Detail {
    icon: LucideIcon;
    title: string;
    message: ReactNode;
    tone?: 'neutral' | 'warning';
}

/** Skips `false` entries, so a caller can list a detail conditionally. */
export function DetailList({ details }: { details: readonly (Detail | false)[] }) {
    return (
        <ul className="row-group">
            {details
                .filter((detail) => detail !== false)
                .map(({ icon: Icon, title, message, tone = 'neutral' }) => (
                    <li key={title} className="row">
                        <span className={`badge badge-${tone}`}>
                            <Icon size={16} aria-hidden />
                        </span>
                        <div>
                            <strong>{title}</strong>
                            <p>{message}</p>
                        </div>
                    </li>
                ))}
        </ul>
    );
}
