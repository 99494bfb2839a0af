import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { listActivities } from '../db/activities';
import { getShift, listShiftsNear } from '../db/shifts';
import { listPoints } from '../db/tracks';
import { overlap } from '../domain/shiftTimes';
import { useQuery } from './useQuery';

/** A shift with its activities and points, read again as GPS moves a running one on. */
export function useShiftRecord(id) {
  const liveKm = useSelector(({ live }) => (live.shift?.id === id ? live.shift.gpsKm : null));
  const load = useCallback(
    async (db) => ({
      shift: await getShift(db, id),
      activities: await listActivities(db, id),
      points: await listPoints(db, id),
    }),
    [id],
  );
  return useQuery(load, liveKm);
}

/** Another shift that shares time with these. A running shift reaches to the present. */
export function useOverlappingShift(id, startAt, endAt) {
  const load = useCallback(
    async (db) => {
      const untilNow = (shift) => ({ ...shift, endAt: shift.endAt ?? Date.now() });
      const own = untilNow({ startAt, endAt });
      if (own.endAt <= startAt) return undefined;
      const near = await listShiftsNear(db, { from: startAt, to: own.endAt });
      return near.map(untilNow).find((other) => other.id !== id && overlap(own, other));
    },
    [id, startAt, endAt],
  );
  return useQuery(load).data;
}
