import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { Button } from '@/components/Button';

import { MenuSection } from '../menu/MenuSection';
import { developmentClock, useClockStore } from './developmentClock';

const STEPS_MS = {
    '+1 hour': millisecondsInHour,
    '+1 day': millisecondsInDay,
    '+30 days': 30 * millisecondsInDay,
};

export function ClockSection() {
    const offsetMs = useClockStore((clock) => clock.offsetMs);
    return (
        <MenuSection title={`Clock: ${new Date(developmentClock.getTime()).toLocaleString()}`}>
            {Object.entries(STEPS_MS).map(([label, stepMs]) => (
                <Button
                    key={label}
                    shape="pill"
                    variant="secondary"
                    label={label}
                    onPress={() => useClockStore.setState({ offsetMs: offsetMs + stepMs })}
                />
            ))}
            <Button
                shape="pill"
                variant="secondary"
                label="Real time"
                onPress={() => useClockStore.setState({ offsetMs: 0 })}
            />
        </MenuSection>
    );
}
