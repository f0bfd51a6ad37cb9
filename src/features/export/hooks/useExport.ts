import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { createExportFileName, type ExportFormat } from '@/services/exportFile/exportFileName';
import { writeLibraryExport, type ExportScope } from '@/services/exportFile/writeLibraryExport';

interface ExportRequest {
    format: ExportFormat;
    scope: ExportScope;
    /** The start of the file's name. */
    subject: string;
}

/** Writes an export and opens the share sheet, unless the caller unmounts first. */
export function useExport() {
    const { t } = useTranslation();
    const { files, coverStore, clock } = useServices();
    const library = useMyLibrary();

    const isMountedRef = useRef(true);
    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    async function* stopOnUnmount(chunks: AsyncIterable<string>): AsyncGenerator<string> {
        for await (const chunk of chunks) {
            if (!isMountedRef.current) throw new Error('the export was cancelled');
            yield chunk;
        }
    }

    return useMutation({
        meta: { showsOwnError: true },
        async mutationFn({ format, scope, subject }: ExportRequest) {
            const name = createExportFileName(subject, clock.getTime(), format);
            const chunks = writeLibraryExport({ library, coverStore, clock }, { format, scope, t });
            const uri = await files.writeCacheFile(name, stopOnUnmount(chunks));
            await files.shareFile({ uri, name, format });
        },
    });
}
