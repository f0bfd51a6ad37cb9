import { useEffect, useEffectEvent, useState } from 'react';

/** Makes the whole window a drop target for files, and returns whether files are over it. */
export function useWindowDrop(onDrop: (dataTransfer: DataTransfer) => void): boolean {
    const [isDragging, setIsDragging] = useState(false);

    const handleDragEvent = useEffectEvent((event: DragEvent) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        // The default effect can be "move", which lets a file manager delete the source.
        event.dataTransfer.dropEffect = 'copy';
        // A dragleave has a relatedTarget while the pointer is still inside the window.
        setIsDragging(
            event.type === 'dragover' || (event.type === 'dragleave' && !!event.relatedTarget),
        );
        if (event.type === 'drop') onDrop(event.dataTransfer);
    });

    useEffect(() => {
        const controller = new AbortController();
        for (const type of ['dragover', 'dragleave', 'drop'] as const) {
            window.addEventListener(type, (event) => handleDragEvent(event), {
                signal: controller.signal,
            });
        }
        return () => controller.abort();
    }, []);

    return isDragging;
}
