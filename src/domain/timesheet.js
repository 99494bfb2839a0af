import Papa from 'papaparse';

import { strings } from '../i18n/strings';
import { isoDay, isoTime } from './calendar';
import { hoursText, hundredthsText, rateText } from './decimals';
import { FORMULA } from './names';
import { payFor } from './pay';
import { wallOf, wallStartOf } from './zones';

const moment = (wall) => `${isoDay(wall)} ${isoTime(wall)}`;

/** The form refuses such names, but a log may hold older ones. A spreadsheet may split at ";". */
const inList = (label) => `${FORMULA.test(label) ? "'" : ''}${label.replaceAll(';', ',')}`;

const COLUMNS = {
  date: (shift) => isoDay(wallStartOf(shift)),
  client: (shift) => shift.clientName ?? strings.noClient,
  start: (shift) => moment(wallStartOf(shift)),
  end: (shift) => moment(wallOf(shift.endAt, shift.zone)),
  break_min: (shift) => shift.breakMinutes,
  hours: (shift, pay) => hoursText(pay.minutes, 4),
  hourly_rate: (shift) => rateText(shift.hourlyRate),
  km: (shift, pay) => hundredthsText(pay.kmHundredths),
  km_rate: (shift) => rateText(shift.kmRate),
  earnings: (shift, pay) => hundredthsText(pay.cents),
  activities: (shift) => shift.activityLabels.map(inList).join(';'),
  notes: (shift) => shift.notes,
};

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
