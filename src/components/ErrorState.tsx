import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    title?: string;
    message?: string;
    onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon={TriangleAlert}
            title={title ?? t('common.loadError.title')}
            message={message ?? t('common.loadError.message')}
        >
            <Button label={t('common.tryAgain')} onPress={() => onRetry()} />
        </EmptyState>
    );
}
