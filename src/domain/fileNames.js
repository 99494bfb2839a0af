import { strings } from '../i18n/strings';
import { isoDay, lastDayOf } from './calendar';

const LONGEST_NAME = 40;

/** Whatever a file system, a URL or a mail app may take for more than a letter. */
const UNSAFE = /[\s\p{Cc}\p{Cf}!-,./:-@[-`{-~]+/gu;

const inFileName = (text) => [...text.replace(UNSAFE, '-')].slice(0, LONGEST_NAME).join('');

/** `clientNames` is empty where the export is for all clients. */
export function timesheetName(range, clientNames) {
  const names = inFileName(clientNames.join(' '));
  const needsCount = clientNames.length > 1 || names === '-';
  const parts = [
    'timesheet',
    needsCount ? inFileName(strings.export.clientCount(clientNames.length)) : '',
    names,
  ];
  return `${[...parts, isoDay(range.from), 'to', isoDay(lastDayOf(range))].join('-')}.csv`.replace(
    /-+/g,
    '-',
  );
}

/** A folder refuses a name that it has already, so there the name carries the time too. */
export const backupName = (wall, withTime) =>
  `shift-log-backup-${inFileName(new Date(wall).toISOString().slice(0, withTime ? 19 : 10))}.db`;
