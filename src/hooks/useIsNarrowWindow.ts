import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

export function useIsNarrowWindow(): boolean {
    return useWindowDimensions().width < sizes.narrowBreakpoint;
}
