import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 60_000;

/** The clock's time, updated each minute and when the app returns to the foreground. */
export function useCurrentTime(): number {
    const { clock } = useServices();
    const [time, setTime] = useState(() => clock.getTime());
    useEffect(() => {
        const updateTime = () => setTime(clock.getTime());
        const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', updateTime);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [clock]);
    return time;
}
