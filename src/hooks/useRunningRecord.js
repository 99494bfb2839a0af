import { useSelector } from 'react-redux';

import { newTrack } from '../domain/tracking/track';
import { selectLiveTrack } from '../store/liveSlice';

/** The running `shift` with its `track` and `activities`. */
export function useRunningRecord(shift) {
  const track = useSelector(selectLiveTrack) ?? newTrack(shift);
  return { shift, track, activities: useSelector((state) => state.live.activities) };
}
