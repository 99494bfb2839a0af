import { useSelector } from 'react-redux';

import { isTooLong } from '../domain/shiftTimes';
import { gpsStatus } from '../domain/tracking/status';
import { useNow } from './useNow';
import { useReadShiftTime } from './useShiftTime';

/** The `chip` or the `cause` for the running shift. It also changes as the signal goes stale. */
export function useGpsStatus(shift, part) {
  const gps = useSelector((state) => state.live.gps);
  const readShiftTime = useReadShiftTime();
  return useNow((now) => gpsStatus(gps, isTooLong(shift.startAt, readShiftTime(now)), now)[part]);
}
