import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { useServices } from '@/hooks/useServices';

const MAX_LARGE_ADDRESS_LENGTH = 20;

/** The address of a desktop page, with ways to get it to a computer. */
export function PageAddressCard({ url }: { url: string }) {
    const { t } = useTranslation();
    const { files } = useServices();
    const copyText = useCopyText();
    const shareMutation = useMutation({ mutationFn: () => files.shareText(url) });
    const address = url.replace(/^https:\/\/|\/$/g, '');
    return (
        <Card alignItems="center" gap="s" padding="m" borderRadius="tile">
            <Text variant="label" textAlign="center">
                {t('import.file.addressLabel')}
            </Text>
            <Text
                selectable
                variant={address.length > MAX_LARGE_ADDRESS_LENGTH ? 'headlineSmall' : 'headline'}
                textAlign="center"
                maxWidth="100%"
                maxFontSizeMultiplier={1.2}
            >
                {address}
            </Text>
            <Box flexDirection="row" flexWrap="wrap" justifyContent="center" gap="s" marginTop="xs">
                <Button
                    variant="secondary"
                    shape="pill"
                    icon={Copy}
                    label={t('common.copy')}
                    onPress={() => copyText(url)}
                />
                <Button
                    variant="secondary"
                    shape="pill"
                    icon={Share}
                    label={t('share.title')}
                    onPress={() => shareMutation.mutate()}
                />
            </Box>
        </Card>
    );
}
