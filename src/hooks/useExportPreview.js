import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { listCompletedShifts } from '../db/shifts';
import { ofClients } from '../domain/timesheet';
import { totalOf } from '../domain/totals';
import { useQuery } from './useQuery';

export function useExportPreview({ from, to }, clientIds) {
  const roundingMinutes = useSelector((state) => state.log.settings.roundingMinutes);
  const load = useCallback(
    async (db) =>
      totalOf(ofClients(await listCompletedShifts(db, { from, to }), clientIds), roundingMinutes),
    [from, to, clientIds, roundingMinutes],
  );
  return useQuery(load);
}
