import { useEffect } from 'react';

import { announce } from '../utils/announce';

/** Has a screen reader say `text` whenever it appears or changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
