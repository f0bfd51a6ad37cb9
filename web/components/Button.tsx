import type { LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
    variant?: 'primary' | 'secondary' | 'plain' | 'danger';
    icon?: LucideIcon;
}

export function Button({ variant = 'primary', icon: Icon, children, ...props }: ButtonProps) {
    return (
        <button type="button" className={`button button-${variant}`} {...props}>
            {Icon && <Icon size={18} aria-hidden />}
            {children}
        </button>
    );
}
