import isEqual from 'fast-deep-equal';
import { memo } from 'react';

/** For a part whose props are made afresh at each read or fix, though they seldom change. */
export const memoByValue = (Component) => memo(Component, isEqual);
