import { withDb } from '../db/connection';
import { listTimesheetShifts } from '../db/shifts';
import { ofClients, timesheetCsv, timesheetName } from '../domain/timesheet';
import { shareCsv } from '../services/csvFiles';
import { logEvent } from '../services/diagnostics';
import { selectSettings } from './logSlice';

export const exportTimesheet = (range, clientIds) => async (_, getState) => {
  const shifts = ofClients(await withDb((db) => listTimesheetShifts(db, range)), clientIds);
  const csv = timesheetCsv(shifts, selectSettings(getState()).roundingMinutes);
  await shareCsv(timesheetName(range), csv);
  logEvent('timesheet_exported');
};
