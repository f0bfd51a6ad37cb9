import { useNavigation } from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Cable from 'lucide-react-native/icons/cable';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';

const TIPS = [
    { name: 'connect', icon: Tablet },
    { name: 'cable', icon: Cable },
    { name: 'access', icon: FolderOpen },
    { name: 'power', icon: BatteryCharging },
] as const;

interface CableHelpSheetProps {
    isOpen: boolean;
    onClose: () => void;
    onRetry: () => void;
}

export function CableHelpSheet({ isOpen, onClose, onRetry }: CableHelpSheetProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('import.help.title')}>
            <RowGroup>
                {TIPS.map(({ name, icon }) => (
                    <Row
                        key={name}
                        icon={icon}
                        label={t(`import.help.${name}.title`)}
                        description={t(`import.help.${name}.detail`)}
                    />
                ))}
            </RowGroup>
            <Button
                label={t('common.tryAgain')}
                onPress={() => {
                    onClose();
                    onRetry();
                }}
            />
            <Button
                variant="plain"
                label={t('import.help.useFile')}
                onPress={() => {
                    onClose();
                    navigation.navigate('FileImport');
                }}
            />
        </Sheet>
    );
}
