import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';

import { useLibrary } from './useLibrary';

/** Returns a function that runs `write`, or explains that the sample library is read-only. */
export function useWriteGuard(): (write: () => void) => void {
    const { t } = useTranslation();
    const { isReadOnly } = useLibrary();
    return (write) => (isReadOnly ? showToast(t('common.sampleIsReadOnly')) : write());
}
