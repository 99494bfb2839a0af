import { useSelector } from 'react-redux';

import { listDrafts } from '../db/drafts';
import { getShift, listCompletedShifts } from '../db/shifts';
import { ofClients } from '../domain/clients';
import { changesTimesheet } from '../domain/drafts';
import { totalOf } from '../domain/totals';
import { phoneZone } from '../utils/phoneZone';
import { useQuery } from './useQuery';

/** Whether a shift that belongs in this export has changes that are not saved. */
export const useHasUnsavedShift = (range, clientIds) =>
  useQuery([range, clientIds], async (db) => {
    for (const draft of await listDrafts(db)) {
      const shift = await getShift(db, draft.shiftId);
      if (changesTimesheet(draft, shift, { range, clientIds, zone: phoneZone() })) return true;
    }
    return false;
  }).data;

export function useExportPreview({ from, to }, clientIds) {
  const roundingMinutes = useSelector((state) => state.log.settings.roundingMinutes);
  return useQuery([from, to, clientIds, roundingMinutes], async (db) =>
    totalOf(ofClients(await listCompletedShifts(db, { from, to }), clientIds), roundingMinutes),
  );
}
