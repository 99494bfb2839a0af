import { isoDay, lastDayOf } from './calendar';

const LONGEST_NAME = 40;

/** Whatever a file system, a URL or a mail app may take for more than a letter. */
const UNSAFE = /[\s\p{Cc}\p{Cf}!-,./:-@[-`{-~]+/gu;

const inFileName = (text) => [...text.replace(UNSAFE, '-')].slice(0, LONGEST_NAME).join('');

/** `clientName` is given where the export is for one client. */
export const timesheetName = (range, clientName = '') =>
  `timesheet-${inFileName(clientName)}-${isoDay(range.from)}-to-${isoDay(lastDayOf(range))}.csv`.replace(
    /-+/g,
    '-',
  );

export const backupName = (today) => `shift-log-backup-${isoDay(today)}.db`;
