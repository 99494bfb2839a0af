import { useSelector } from 'react-redux';

import { listCompletedShifts } from '../db/shifts';
import { weekOf } from '../domain/calendar';
import { DAY } from '../domain/time';
import { summariseWeek } from '../domain/totals';
import { useToday } from './useNow';
import { useQuery } from './useQuery';

/** The summary of the week `offset` weeks from this one. */
export function useWeek(offset = 0) {
  const weekStartDay = useSelector((state) => state.log.settings.weekStartDay);
  const roundingMinutes = useSelector((state) => state.log.settings.roundingMinutes);
  const today = useToday();
  const week = weekOf(today + 7 * offset * DAY, weekStartDay);
  const query = useQuery([week, roundingMinutes], async (db) =>
    summariseWeek(await listCompletedShifts(db, week), week, roundingMinutes),
  );
  return { query, week, today, roundingMinutes, summary: query.failed ? undefined : query.data };
}
