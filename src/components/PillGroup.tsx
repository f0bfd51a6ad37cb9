import { Box } from './Box';
import { Pill } from './Pill';

export interface Choice<Value> {
    value: Value;
    label: string;
}

interface PillGroupProps<Value> {
    /** Read by screen readers. */
    label: string;
    choices: readonly Choice<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

export function PillGroup<Value extends string>({
    label,
    choices,
    value,
    onChange,
}: PillGroupProps<Value>) {
    return (
        <Box
            role="radiogroup"
            aria-label={label}
            flexDirection="row"
            flexWrap="wrap"
            flexShrink={1}
            columnGap="s"
        >
            {choices.map((choice) => (
                <Pill
                    key={choice.value}
                    label={choice.label}
                    isSelected={choice.value === value}
                    onPress={() => onChange(choice.value)}
                />
            ))}
        </Box>
    );
}
