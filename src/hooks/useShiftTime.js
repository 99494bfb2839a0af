import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { shiftTime } from '../domain/tracking/shiftTime';
import { selectLiveTrack } from '../store/liveSlice';
import { useNow } from './useNow';

/** Returns a function that gives the running shift's time: now, or at a given time on the phone. */
export function useReadShiftTime() {
  const correction = useSelector((state) => selectLiveTrack(state)?.correction ?? 0);
  return useCallback(
    (phoneTime = Date.now()) => shiftTime({ correction }, phoneTime),
    [correction],
  );
}

/** Redraws only when `select(now)`, a plain value, changes. */
export function useShiftTime(select) {
  const readShiftTime = useReadShiftTime();
  return useNow((phoneTime) => select(readShiftTime(phoneTime)));
}
