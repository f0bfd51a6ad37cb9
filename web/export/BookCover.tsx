import { useCallback, useState } from 'react';

import { COVER_VIEW_BOX, generateCover } from '@/services/covers/generatedCover';

import type { ExportedBook } from './workerMessages';

export function BookCover({ book: { id, title, cover } }: { book: ExportedBook }) {
    const [isImageBroken, setIsImageBroken] = useState(false);

    const attachImage = useCallback(
        (image: HTMLImageElement | null) => {
            if (!image || !cover) return;
            const url = URL.createObjectURL(cover);
            image.src = url;
            return () => URL.revokeObjectURL(url);
        },
        [cover],
    );

    if (cover && !isImageBroken) {
        return (
            <img
                ref={attachImage}
                className="cover"
                alt=""
                onError={() => setIsImageBroken(true)}
            />
        );
    }

    const { background, shapes } = generateCover(id);
    return (
        <div className="cover" style={{ background }}>
            <svg viewBox={COVER_VIEW_BOX}>
                {shapes.map(({ path, fill, opacity }) => (
                    <path key={path} d={path} fill={fill} opacity={opacity} />
                ))}
            </svg>
            <span dir="auto">{title}</span>
        </div>
    );
}
