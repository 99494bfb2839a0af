import { useSelector } from 'react-redux';

import { isFrozen } from '../domain/meter';
import { isTooLong } from '../domain/shiftTimes';
import { gpsStatus } from '../domain/tracking/status';
import { useShiftTime } from './useShiftTime';

/** The `chip` or the `cause` for the running shift. It also changes as the signal goes stale. */
export function useGpsStatus(shift, part) {
  const gps = useSelector((state) => state.live.gps);
  const isStuck = useSelector(({ live }) => live.track !== null && isFrozen(live.track.meter));
  return useShiftTime((now, phoneTime) => {
    const shiftState = { isPastLimit: isTooLong(shift.startAt, now), isFrozen: isStuck };
    return gpsStatus(gps, shiftState, phoneTime)[part];
  });
}
