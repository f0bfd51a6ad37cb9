import { Box } from './Box';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
    /** Read by screen readers. */
    label: string;
    /** From 0 to 1. */
    fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
    const percent = Math.round(fraction * 100);
    return (
        <Box
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            height={BAR_HEIGHT}
            borderRadius="full"
            backgroundColor="outline"
            overflow="hidden"
        >
            <Box width={`${percent}%`} flex={1} borderRadius="full" backgroundColor="accent" />
        </Box>
    );
}
