import { useState } from 'react';

import { listNewestShifts } from '../db/shifts';
import { useQuery } from './useQuery';

const FIRST_ROWS = 20;

/**
 * Shifts newest first. `loadMore` reads twice as many from the top, so there are no pages to join
 * up with a changing log, and a long scroll still needs few reads.
 */
export function useShiftList(clientId) {
  const [wanted, setWanted] = useState({ clientId, limit: FIRST_ROWS });
  const limit = wanted.clientId === clientId ? wanted.limit : FIRST_ROWS;
  const query = useQuery({ clientId }, (db) => listNewestShifts(db, { clientId, limit }), limit);

  function loadMore() {
    if (query.data?.length >= limit) setWanted({ clientId, limit: 2 * limit });
  }

  return { query, shifts: query.data, loadMore };
}
