import { useState } from 'react';

import { listNewestShifts } from '../db/shifts';
import { dayOf } from '../domain/calendar';
import { wallStartOf } from '../domain/zones';
import { useQuery } from './useQuery';

const FIRST_ROWS = 20;

/** After a move west, a later shift can fall in an earlier week. */
const byOwnDay = (shifts) => shifts.sort((a, b) => dayOf(wallStartOf(b)) - dayOf(wallStartOf(a)));

/**
 * Shifts newest first. `loadMore` reads twice as many from the top, so there are no pages to join
 * up with a changing log, and a long scroll still needs few reads.
 */
export function useShiftList(clientId) {
  const [wanted, setWanted] = useState({ clientId, limit: FIRST_ROWS });
  const limit = wanted.clientId === clientId ? wanted.limit : FIRST_ROWS;
  const query = useQuery(
    { clientId },
    async (db) => byOwnDay(await listNewestShifts(db, { clientId, limit })),
    limit,
  );

  function loadMore() {
    if (query.data?.length >= limit) setWanted({ clientId, limit: 2 * limit });
  }

  return { query, shifts: query.data, loadMore };
}
