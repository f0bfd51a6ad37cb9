import { useMutation } from '@tanstack/react-query';
import { type ComponentRef, useRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useServices } from '@/hooks/useServices';

/** Shares `text`, or an image of the view that `cardRef` is attached to. */
export function useShareNote(text: string) {
    const { files } = useServices();
    const cardRef = useRef<ComponentRef<typeof View>>(null);

    async function shareImage() {
        const uri = await captureRef(cardRef, { format: 'png' });
        await files.shareFile({ uri, name: 'Linekept.png', format: 'png' });
    }

    const { mutate, isPending, isError, variables } = useMutation({
        mutationFn: (format: 'image' | 'text') =>
            format === 'image' ? shareImage() : files.shareText(text),
        meta: { showsOwnError: true },
    });

    return {
        cardRef,
        shareNote: mutate,
        isSharingImage: isPending && variables === 'image',
        hasFailed: isError,
    };
}
