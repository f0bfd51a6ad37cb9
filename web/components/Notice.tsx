import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface NoticeProps {
    icon: LucideIcon;
    title: string;
    /** `danger` is announced to screen readers when it appears. */
    tone?: 'neutral' | 'positive' | 'warning' | 'danger';
    children?: ReactNode;
}

export function Notice({ icon: Icon, title, tone = 'neutral', children }: NoticeProps) {
    return (
        <div className="row notice" role={tone === 'danger' ? 'alert' : undefined}>
            <span className={`badge badge-${tone}`}>
                <Icon size={16} aria-hidden />
            </span>
            <div>
                <strong>{title}</strong>
                {children && <p>{children}</p>}
            </div>
        </div>
    );
}
