import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** An error beside the control that caused it. */
export function ErrorText({ children }: { children: string }) {
    useAnnouncement(children);
    return (
        <Text role="alert" variant="caption" color="danger">
            {children}
        </Text>
    );
}
