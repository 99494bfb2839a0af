import { useSelector } from 'react-redux';

import { listActivities } from '../db/activities';
import { getShift, listShiftsNear } from '../db/shifts';
import { readTrack } from '../db/tracks';
import { overlap } from '../domain/shiftTimes';
import { selectLiveTrack } from '../store/liveSlice';
import { useQuery } from './useQuery';

/** A shift with its activities and track. A running one's track comes live, with no read. */
export function useShiftRecord(id) {
  const liveTrack = useSelector((state) =>
    state.live.shift?.id === id ? selectLiveTrack(state) : null,
  );
  const query = useQuery(id, async (db) => {
    const shift = await getShift(db, id);
    const activities = await listActivities(db, id);
    return { shift, activities, track: shift && (await readTrack(db, shift)).track };
  });
  return query.data && liveTrack ? { ...query, data: { ...query.data, track: liveTrack } } : query;
}

/** Another shift that shares time with these. A running shift reaches to the present. */
export const useOverlappingShift = (id, startAt, endAt) =>
  useQuery([id, startAt, endAt], async (db) => {
    const untilNow = (shift) => ({ ...shift, endAt: shift.endAt ?? Date.now() });
    const own = untilNow({ startAt, endAt });
    if (own.endAt <= startAt) return undefined;
    const near = await listShiftsNear(db, { from: startAt, to: own.endAt });
    return near.map(untilNow).find((other) => other.id !== id && overlap(own, other));
  }).data;
