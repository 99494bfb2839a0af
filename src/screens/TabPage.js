import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

/** Lets Home finish fading in. */
const HEAD_START = 200;

/**
 * Holds a tab back until the log is open. A tab out of view is then drawn in spare moments, giving
 * way to any tap, so that it is ready when it is wanted.
 */
export function TabPage({ children }) {
  const isOpen = useSelector((state) => state.log.isOpen);
  const focused = useIsFocused();
  const [wanted, setWanted] = useState(false);
  if (focused && !wanted) setWanted(true);

  useEffect(() => {
    if (!isOpen) return undefined;
    const timer = setTimeout(() => startTransition(() => setWanted(true)), HEAD_START);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return isOpen && wanted && children;
}
