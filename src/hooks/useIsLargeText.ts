import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** True where text needs the width that icons and controls beside it would take. */
export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
