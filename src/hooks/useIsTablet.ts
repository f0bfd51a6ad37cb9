import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

export function useIsTablet(): boolean {
    return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
