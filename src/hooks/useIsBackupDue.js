import { useSelector } from 'react-redux';

import { firstStartAfter } from '../db/shifts';
import { DAY } from '../domain/time';
import { selectSettings } from '../store/logSlice';
import { useNow } from './useNow';
import { useQuery } from './useQuery';

const MONTH = 30 * DAY;

/** Whether a month of shifts has gone by with no backup. */
export function useIsBackupDue() {
  const { backedUpAt } = useSelector(selectSettings);
  const { data: first } = useQuery(backedUpAt, (db) => firstStartAfter(db, backedUpAt ?? 0));
  return useNow((now) => Boolean(first) && now - first >= MONTH);
}
