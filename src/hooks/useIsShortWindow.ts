import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True where a full-size illustration would push a screen's buttons out of view. */
export function useIsShortWindow(): boolean {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
