import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Reads `message` aloud when it appears or changes. VoiceOver and TalkBack announce neither content
 * that is replaced without navigation nor a view with `role="alert"`.
 */
export function useAnnouncement(message: string): void {
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
