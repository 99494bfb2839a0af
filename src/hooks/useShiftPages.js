import { useCallback, useRef, useState } from 'react';

import { withDb } from '../db/connection';
import { listShiftPage } from '../db/shifts';
import { oneAtATime } from '../utils/async';
import { useQuery } from './useQuery';

const PAGE = 20;

async function readPage(db, request) {
  const shifts = await listShiftPage(db, request);
  return { shifts, hasMore: shifts.length === request.limit };
}

/** Shifts newest first, a page at a time. A change reads as many again, so the list stays put. */
export function useShiftPages(clientId) {
  const shown = useRef({ clientId, count: 0 });
  const [longer, setLonger] = useState(null);
  const [once] = useState(() => oneAtATime((job) => job()));

  const query = useQuery(
    useCallback(
      (db) => {
        const count = shown.current.clientId === clientId ? shown.current.count : 0;
        return readPage(db, { clientId, limit: Math.max(PAGE, count) });
      },
      [clientId],
    ),
  );
  const list = longer && longer.extends === query.data ? longer : query.data;

  async function appendPage() {
    const after = list.shifts[list.shifts.length - 1];
    const page = await withDb((db) => readPage(db, { clientId, after, limit: PAGE }));
    const shifts = [...list.shifts, ...page.shifts];
    shown.current = { clientId, count: shifts.length };
    setLonger({ ...page, shifts, extends: query.data });
  }

  const loadMore = () => list?.hasMore && once(appendPage).catch(query.retry);
  return { query, shifts: list?.shifts, loadMore };
}
