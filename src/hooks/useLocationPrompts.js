import { useState } from 'react';
import { Platform } from 'react-native';

import { canOpenLocationSettings, requestAccess } from '../services/tracking';

/** Apple wants its own prompt to be the only place to refuse. Google wants a way out before it. */
export const MAY_DECLINE_FIRST = Platform.OS !== 'ios';

/** The phone's prompts: foreground, always and settings. `ask` resolves to the access afterwards. */
export function useLocationPrompts() {
  const [isAsking, setAsking] = useState(false);
  return {
    isAsking,
    offers: (prompt) => prompt !== 'settings' || canOpenLocationSettings,
    ask(prompt) {
      setAsking(true);
      return requestAccess(prompt).finally(() => setAsking(false));
    },
  };
}
