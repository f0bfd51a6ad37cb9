import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

/** A phone in landscape can be as wide as a tablet, but is too short for the rail. */
const MIN_TABLET_HEIGHT = 480;

export function useIsTablet(): boolean {
    const { width, height } = useWindowDimensions();
    return width >= sizes.tabletBreakpoint && height >= MIN_TABLET_HEIGHT;
}
