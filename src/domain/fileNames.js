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

export const backupName = (today) => `shift-log-backup-${isoDay(today)}.db`;
