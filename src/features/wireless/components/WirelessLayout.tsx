import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { ScrollScreen } from '@/components/ScrollScreen';

interface WirelessLayoutProps {
    subtitle?: string;
    badge?: ReactNode;
    footer?: ReactNode;
    /** A change scrolls back to the top. */
    contentKey?: string;
    children: ReactNode;
}

export function WirelessLayout({ subtitle, badge, children, ...screenProps }: WirelessLayoutProps) {
    const { t } = useTranslation();
    return (
        <ScrollScreen bar={<NavigationBar />} {...screenProps}>
            <PageHeader title={t('import.source.wireless')} subtitle={subtitle} action={badge} />
            {children}
        </ScrollScreen>
    );
}
