import { useMutation } from '@tanstack/react-query';

import { refreshSchedules } from '@/features/schedules/refreshSchedules';
import { useServices } from '@/hooks/useServices';

/** The two ways to change the permission. Each reschedules afterwards. */
export function useNotificationPermission() {
    const services = useServices();
    const onSuccess = () => refreshSchedules(services);
    const request = useMutation({
        mutationFn: () => services.notifier.requestPermission(),
        onSuccess,
    });
    const settings = useMutation({ mutationFn: () => services.notifier.openSettings(), onSuccess });
    return {
        requestPermission: request.mutate,
        openSettings: () => settings.mutate(),
    };
}
