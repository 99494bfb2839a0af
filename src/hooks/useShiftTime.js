import { useSelector } from 'react-redux';

import { shiftTime } from '../domain/tracking/shiftTime';
import { selectLiveTrack } from '../store/liveSlice';
import { useNow } from './useNow';

/** Redraws only when `select(shiftTime, phoneTime)`, a plain value, changes. */
export function useShiftTime(select) {
  const correction = useSelector((state) => selectLiveTrack(state)?.correction ?? 0);
  return useNow((phoneTime) => select(shiftTime({ correction }, phoneTime), phoneTime));
}
