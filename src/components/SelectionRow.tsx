import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import type { Choice } from './PillGroup';
import { Row } from './Row';
import { SelectionSheet } from './SelectionSheet';

interface SelectionRowProps<Value> {
    icon: LucideIcon;
    label: string;
    choices: readonly Choice<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A row that shows the selected choice and opens a sheet to change it. */
export function SelectionRow<Value extends string>({
    icon,
    label,
    ...selection
}: SelectionRowProps<Value>) {
    const [isOpen, setIsOpen] = useState(false);
    const selectedChoice = selection.choices.find(({ value }) => value === selection.value);
    return (
        <>
            <Row
                icon={icon}
                label={label}
                value={selectedChoice?.label}
                onPress={() => setIsOpen(true)}
            />
            <SelectionSheet
                title={label}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                {...selection}
            />
        </>
    );
}
