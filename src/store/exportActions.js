import { withDb } from '../db/connection';
import { listTimesheetShifts } from '../db/shifts';
import { ofClients } from '../domain/clients';
import { timesheetName } from '../domain/fileNames';
import { timesheetCsv } from '../domain/timesheet';
import { strings } from '../i18n/strings';
import { logEvent } from '../services/diagnostics';
import { shareCsv } from '../services/sharedFiles';
import { selectClients, selectSettings } from './logSlice';

export const exportTimesheet = (range, clientIds) => async (_, getState) => {
  const shifts = ofClients(await withDb((db) => listTimesheetShifts(db, range)), clientIds);
  const csv = timesheetCsv(shifts, selectSettings(getState()).roundingMinutes);
  const nameOf = (id) =>
    selectClients(getState()).find((client) => client.id === id)?.name ?? strings.noClient;
  await shareCsv(timesheetName(range, clientIds.map(nameOf)), csv);
  logEvent('timesheet_exported');
};
