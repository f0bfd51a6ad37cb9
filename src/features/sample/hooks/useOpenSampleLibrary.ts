import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { createSampleLibrary } from '@/services/sample/sampleLibrary';
import { useSampleStore } from '@/stores/useSampleStore';

/** Returns a function that shows the sample library, starting at Home. */
export function useOpenSampleLibrary(): () => void {
    const services = useServices();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const { mutate } = useMutation({
        mutationFn: () =>
            queryClient.fetchQuery({
                queryKey: ['openSampleLibrary'],
                queryFn: () => createSampleLibrary(services),
                gcTime: Infinity,
            }),
        onSuccess: (sampleLibrary) => {
            useSampleStore.setState({ sampleLibrary });
            navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }] }));
        },
    });
    return () => mutate();
}
