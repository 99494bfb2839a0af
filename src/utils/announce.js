import { AccessibilityInfo } from 'react-native';

/** Phones have no dependable live regions. A browser ignores this, and reads `aria-live` instead. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

/** Moves a phone's screen reader to `view`. A browser has no such call. */
export const focusReaderOn = (view) => AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
