import {
    AndroidHaptics,
    ImpactFeedbackStyle,
    impactAsync,
    performAndroidHapticsAsync,
    selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, selectionAsync and impactAsync run the vibrator directly, as a 50 ms buzz.

export function playSelectionHaptic(): void {
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
    else void selectionAsync();
}

export function playImpactHaptic(): void {
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
    else void impactAsync(ImpactFeedbackStyle.Light);
}
