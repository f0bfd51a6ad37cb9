import { useRef, type ChangeEvent, type ComponentProps } from 'react';

import { Button } from './Button';

interface FileButtonProps extends Omit<ComponentProps<typeof Button>, 'onClick'> {
    /** A directory gives every file below it, each with its `webkitRelativePath`. */
    selection?: 'file' | 'files' | 'directory';
    accept?: string;
    onFilesSelected(files: File[]): void;
}

/** A button that opens the browser's read-only file chooser. */
export function FileButton({
    selection = 'file',
    accept,
    onFilesSelected,
    ...buttonProps
}: FileButtonProps) {
    const inputRef = useRef<HTMLInputElement>(null);

    function openChooser() {
        if (!inputRef.current) return;
        inputRef.current.webkitdirectory = selection === 'directory';
        inputRef.current.click();
    }

    function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
        const files = [...(target.files ?? [])];
        // Without a reset, choosing the same file again fires no change event.
        target.value = '';
        onFilesSelected(files);
    }

    return (
        <>
            <Button {...buttonProps} onClick={openChooser} />
            <input
                ref={inputRef}
                type="file"
                hidden
                accept={accept}
                multiple={selection === 'files'}
                onChange={handleChange}
            />
        </>
    );
}
