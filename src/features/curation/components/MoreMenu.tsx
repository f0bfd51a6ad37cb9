import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';

interface MoreMenuProps {
    title: string;
    removeLabel: string;
    onRemove: () => void;
    /** Rows above the one that removes. */
    children?: ReactNode;
}

export function MoreMenu({ title, removeLabel, onRemove, children }: MoreMenuProps) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('curation.more')}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <RowGroup>
                    {children}
                    <Row
                        icon={Trash}
                        label={removeLabel}
                        description={t('curation.removeHint')}
                        isDestructive
                        hasChevron={false}
                        onPress={() => {
                            setIsOpen(false);
                            onRemove();
                        }}
                    />
                </RowGroup>
            </Sheet>
        </>
    );
}
