import { create } from 'zustand';

/** The covers downloaded since launch. An image does not reload when its file appears. */
export const useCoverDownloadStore = create<Record<string, true>>(() => ({}));
