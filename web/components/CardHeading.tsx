import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface CardHeadingProps {
    icon: LucideIcon;
    title: string;
    /** `danger` is announced to screen readers when it appears. */
    tone?: 'neutral' | 'positive' | 'danger';
    children?: ReactNode;
}

export function CardHeading({ icon: Icon, title, tone = 'neutral', children }: CardHeadingProps) {
    return (
        <div className="card-heading" role={tone === 'danger' ? 'alert' : undefined}>
            <span className={`badge badge-large badge-${tone}`}>
                <Icon size={28} aria-hidden />
            </span>
            <h2>{title}</h2>
            {children && <p>{children}</p>}
        </div>
    );
}
