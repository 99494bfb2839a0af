import { useSelector } from 'react-redux';

import { isFrozen } from '../domain/meter';
import { isTooLong } from '../domain/shiftTimes';
import { gpsStatus } from '../domain/tracking/status';
import { useNow } from './useNow';
import { useReadShiftTime } from './useShiftTime';

/** The `chip` or the `cause` for the running shift. It also changes as the signal goes stale. */
export function useGpsStatus(shift, part) {
  const gps = useSelector((state) => state.live.gps);
  const frozen = useSelector(({ live }) => live.track !== null && isFrozen(live.track.meter));
  const readShiftTime = useReadShiftTime();
  return useNow(
    (now) =>
      gpsStatus(
        gps,
        { isPastLimit: isTooLong(shift.startAt, readShiftTime(now)), isFrozen: frozen },
        now,
      )[part],
  );
}
