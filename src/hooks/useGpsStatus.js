import { useSelector } from 'react-redux';

import { gpsStatus } from '../domain/tracking/status';
import { selectSetBack } from '../store/liveSlice';
import { useNow } from './useNow';

/** The `chip` or the `cause` for the running shift. Silence changes it too, hence the clock. */
export function useGpsStatus(shift, part) {
  const gps = useSelector((state) => state.live.gps);
  const setBack = useSelector(selectSetBack);
  return useNow((now) => gpsStatus(gps, shift.startAt - setBack, now)[part]);
}
