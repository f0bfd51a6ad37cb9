import Check from 'lucide-react-native/icons/check';

import { sizes } from '@/theme/theme';

import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import type { Choice } from './PillGroup';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectionSheetProps<Value> extends Omit<SheetProps, 'children'> {
    choices: readonly Choice<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

export function SelectionSheet<Value extends string>({
    choices,
    value,
    onChange,
    ...sheetProps
}: SelectionSheetProps<Value>) {
    function selectValue(selectedValue: Value) {
        playSelectionHaptic();
        onChange(selectedValue);
        sheetProps.onClose();
    }

    return (
        <Sheet {...sheetProps}>
            <RowGroup>
                {choices.map((choice) => (
                    <Touchable
                        key={choice.value}
                        role="radio"
                        aria-checked={choice.value === value}
                        onPress={() => selectValue(choice.value)}
                        flexDirection="row"
                        alignItems="center"
                        minHeight={sizes.button}
                        padding="m"
                    >
                        <Text variant="bodyMedium" flex={1}>
                            {choice.label}
                        </Text>
                        {choice.value === value && <Icon icon={Check} color="accent" isBold />}
                    </Touchable>
                ))}
            </RowGroup>
        </Sheet>
    );
}
