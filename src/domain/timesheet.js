import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { strings } from '../i18n/strings';
import { hoursText, hundredthsText, rateText } from './decimals';
import { payFor } from './pay';
import { lastDayOf } from './time';

const day = (time) => lightFormat(time, 'yyyy-MM-dd');
const moment = (time) => lightFormat(time, 'yyyy-MM-dd HH:mm');

const COLUMNS = {
  date: (shift) => day(shift.startAt),
  client: (shift) => shift.clientName ?? strings.noClient,
  start: (shift) => moment(shift.startAt),
  end: (shift) => moment(shift.endAt),
  break_min: (shift) => shift.breakMinutes,
  hours: (shift, pay) => hoursText(pay.minutes, 4),
  hourly_rate: (shift) => rateText(shift.hourlyRate),
  km: (shift, pay) => hundredthsText(pay.kmHundredths),
  km_rate: (shift) => rateText(shift.kmRate),
  earnings: (shift, pay) => hundredthsText(pay.cents),
  activities: (shift) => shift.activityLabels.join(';'),
  notes: (shift) => shift.notes,
};

/** Some spreadsheets skip leading spaces before they look for a formula. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Excel needs this mark to read the file as UTF-8. */
const BOM = '\ufeff';

export function timesheetCsv(shifts, roundingMinutes) {
  const cells = Object.values(COLUMNS);
  const rows = shifts.map((shift) => {
    const pay = payFor(shift, roundingMinutes);
    return cells.map((cell) => cell(shift, pay));
  });
  return `${BOM}${Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA })}\r\n`;
}

export const timesheetName = (range) =>
  `timesheet-${day(range.from)}-to-${day(lastDayOf(range))}.csv`;

/** An empty choice means all clients. Null among the ids means shifts without one. */
export const ofClients = (shifts, clientIds) =>
  shifts.filter(({ clientId }) => clientIds.length === 0 || clientIds.includes(clientId));
