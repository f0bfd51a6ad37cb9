import { sizes } from '@/theme/theme';

/** Shared by the search field and the button in Library that looks like it. */
export const searchFieldLayout = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 's',
    minHeight: sizes.touchTarget,
    paddingLeft: 'sm',
    borderRadius: 'card',
    backgroundColor: 'surfaceMuted',
} as const;
