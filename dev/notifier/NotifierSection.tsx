import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { refreshSchedules } from '@/features/schedules/refreshSchedules';

import { ChoiceSection, MenuSection } from '../menu/MenuSection';
import { previewServices } from '../preview/previewServices';
import { useFakeNotifierStore } from './fakeNotifier';

/** Pressing a scheduled reminder opens its link, as tapping the notification would. */
export function NotifierSection() {
    const { permission, promptAnswer, scheduled } = useFakeNotifierStore();
    return (
        <>
            <ChoiceSection
                title="Notification permission"
                values={['undetermined', 'granted', 'inexact', 'denied']}
                value={permission}
                onChange={(value) => {
                    useFakeNotifierStore.setState({ permission: value });
                    void refreshSchedules(previewServices);
                }}
            />
            <ChoiceSection
                title="Answer to the notification prompt"
                values={['granted', 'denied']}
                value={promptAnswer}
                onChange={(value) => useFakeNotifierStore.setState({ promptAnswer: value })}
            />
            <MenuSection title={`Scheduled reminders: ${scheduled.length}`}>
                <Box flex={1}>
                    {scheduled.map(({ id, fireAt, title, url }) => (
                        <Row
                            key={id}
                            label={new Date(fireAt).toLocaleString()}
                            description={title}
                            onPress={() => previewServices.links.openLink(url)}
                        />
                    ))}
                </Box>
            </MenuSection>
        </>
    );
}
