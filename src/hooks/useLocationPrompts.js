import { useState } from 'react';

import { canOpenLocationSettings, requestAccess } from '../services/tracking';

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
