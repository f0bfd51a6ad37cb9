import type { ReactNode } from 'react';

import { Box } from '@/components/Box';
import { Pill } from '@/components/Pill';
import { SectionLabel } from '@/components/SectionLabel';

export function MenuSection({ title, children }: { title: string; children: ReactNode }) {
    return (
        <Box role="group" aria-label={title}>
            <SectionLabel>{title}</SectionLabel>
            <Box flexDirection="row" flexWrap="wrap" gap="xs">
                {children}
            </Box>
        </Box>
    );
}

interface ChoiceSectionProps<Value> {
    title: string;
    values: readonly Value[];
    value: Value;
    onChange: (value: Value) => void;
}

export function ChoiceSection<Value extends string>({
    title,
    values,
    value,
    onChange,
}: ChoiceSectionProps<Value>) {
    return (
        <MenuSection title={title}>
            {values.map((choice) => (
                <Pill
                    key={choice}
                    label={choice}
                    isSelected={choice === value}
                    onPress={() => onChange(choice)}
                />
            ))}
        </MenuSection>
    );
}
