import Check from 'lucide-react-native/icons/check';

import { Box } from './Box';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

const MARKER_SIZE = 28;

export interface Step {
    title: string;
    description?: string;
    isDone?: boolean;
}

function StepMarker({ stepNumber, isDone }: { stepNumber: number; isDone?: boolean }) {
    return (
        <Box
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            alignSelf="flex-start"
            alignItems="center"
            justifyContent="center"
            marginTop="xs"
            borderRadius="full"
            backgroundColor={isDone ? 'positive' : 'surfaceMuted'}
        >
            {isDone ? (
                <Icon icon={Check} size="small" color="onAction" isBold />
            ) : (
                <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
                    {stepNumber}
                </Text>
            )}
        </Box>
    );
}

export function StepList({ label, steps }: { label?: string; steps: Step[] }) {
    return (
        <RowGroup label={label}>
            {steps.map(({ title, description, isDone }, index) => (
                <Row
                    key={title}
                    label={title}
                    description={description}
                    leading={<StepMarker stepNumber={index + 1} isDone={isDone} />}
                />
            ))}
        </RowGroup>
    );
}
