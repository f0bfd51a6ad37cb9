import { Directory, File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import { Image, Platform } from 'react-native';

import type { CoverStore } from '@/services/covers/coverStore';
import type { Widgets } from '@/services/widgets/widgets';

/** WidgetKit rejects a whole timeline over one large image, such as a full-screen cover. */
const MAX_COVER_PIXEL_COUNT = 500_000;

// Evaluating a layout module registers its widgets and loads its platform's native views.
/* eslint-disable @typescript-eslint/no-require-imports */
const { setTimeline }: Pick<Widgets, 'setTimeline'> =
    Platform.OS === 'ios' ? require('./iosWidget') : require('./androidWidgets');
/* eslint-enable @typescript-eslint/no-require-imports */

/** False also for a cover that is not downloaded yet or cannot be decoded. */
function fitsWidget(imageUri: string): Promise<boolean> {
    return Image.getSize(imageUri).then(
        ({ width, height }) => width * height <= MAX_COVER_PIXEL_COUNT,
        () => false,
    );
}

export function createExpoWidgets(coverStore: CoverStore): Widgets {
    return {
        setTimeline,

        async publishCovers(coverHashes) {
            const directory = new Directory(widgetsDirectory, 'covers');
            directory.create({ idempotent: true });

            const urisByHash = new Map<string, string>();
            for (const coverHash of coverHashes) {
                const sourceUri = coverStore.getUri(coverHash);
                const file = new File(directory, `${coverHash}.jpg`);
                if (!file.exists && (await fitsWidget(sourceUri))) {
                    await new File(sourceUri).copy(file);
                }
                if (file.exists) urisByHash.set(coverHash, file.uri);
            }
            for (const file of directory.list()) {
                if (!urisByHash.has(file.name.replace('.jpg', ''))) file.delete();
            }
            return urisByHash;
        },
    };
}
