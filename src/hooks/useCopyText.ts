import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';

/** Returns a function that copies text to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
    const { t } = useTranslation();
    return async (text) => {
        const isCopied = await setStringAsync(text).catch(() => false);
        showToast(t(isCopied ? 'common.copied' : 'common.copyError'));
    };
}
