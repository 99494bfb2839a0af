import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap. iOS would turn a timed vibration into its full alert buzz. */
export const vibrate = () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
