import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/**
 * A light tap. iOS would turn a timed vibration into its alert buzz, and many Androids skip a light
 * impact.
 */
export const vibrate = () =>
  (Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light)
  ).catch(() => {});
