import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsTablet } from './useIsTablet';

test.each([
    ['a phone in portrait', 390, 844, false],
    ['a phone in landscape', 932, 430, false],
    ['a tablet in portrait', 820, 1180, true],
    ['a small tablet in landscape', 960, 600, true],
])('%s, %i by %i, is a tablet: %s', async (_name, width, height, expected) => {
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

    const { result } = await renderHook(useIsTablet);

    expect(result.current).toBe(expected);
});
