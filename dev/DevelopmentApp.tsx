import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

import type { AppServices } from '@/types/appServices';

import { App } from '../App';
import { ApiOutcomeSection } from './api/ApiOutcomeSection';
import { BillingSection } from './billing/BillingSection';
import { ClockSection } from './clock/ClockSection';
import { useClockStore } from './clock/developmentClock';
import { DevelopmentMenu } from './menu/DevelopmentMenu';

/** Registers the app with the development menu, to which a platform can add `menuSections`. */
export function registerDevelopmentApp(services: AppServices, menuSections: ComponentType[] = []) {
    function DevelopmentApp() {
        // Moving the clock remounts the app, as if it were opened at the new time.
        const clockOffsetMs = useClockStore((clock) => clock.offsetMs);
        return (
            <>
                <App key={clockOffsetMs} services={services} />
                <DevelopmentMenu>
                    <BillingSection services={services} />
                    {[ApiOutcomeSection, ClockSection, ...menuSections].map((Section, index) => (
                        <Section key={index} />
                    ))}
                </DevelopmentMenu>
            </>
        );
    }
    registerRootComponent(DevelopmentApp);
}
