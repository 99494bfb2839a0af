import { useSelector } from 'react-redux';

import { listCompletedShifts } from '../db/shifts';
import { ofClients } from '../domain/clients';
import { totalOf } from '../domain/totals';
import { useQuery } from './useQuery';

export function useExportPreview({ from, to }, clientIds) {
  const roundingMinutes = useSelector((state) => state.log.settings.roundingMinutes);
  return useQuery([from, to, clientIds, roundingMinutes], async (db) =>
    totalOf(ofClients(await listCompletedShifts(db, { from, to }), clientIds), roundingMinutes),
  );
}
