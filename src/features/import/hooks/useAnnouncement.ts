import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Screen readers do not notice that a screen's content was replaced without navigation. */
export function useAnnouncement(message: string): void {
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
