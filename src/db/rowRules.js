// Says what each column must hold, since SQLite does not notice a damaged byte inside a value.
import { ROUNDING_CHOICES } from '../domain/pay';
import { isZone } from '../domain/zones';
import { strings } from '../i18n/strings';
import { parseChecked } from './checksums';
import { LogError } from './failures';

const isText = (value) => typeof value === 'string';
const isDecimal = (value) => isText(value) && /^\d+(\.\d+)?$/.test(value);
const isUpTo = (most) => (value) => Number.isFinite(value) && value >= 0 && value <= most;
const isOneOf =
  (...choices) =>
  (value) =>
    choices.includes(value);
const isYesOrNo = isOneOf(0, 1);
const orNull = (isValid) => (value) => value === null || isValid(value);
const isJson = (isValid) => (text) => isValid(parseChecked(text));

/** A date field takes any year of up to four digits. */
export const isTime = (value) => Number.isFinite(value) && Math.abs(value) < Date.UTC(10_000, 0);

const areSpans = (list) =>
  Array.isArray(list) &&
  list.every((span) => isTime(span?.from) && orNull(Number.isFinite)(span.to));
const areChoices = (list) =>
  areSpans(list) &&
  list.every(
    ({ mode, isOn }) =>
      isOneOf('vehicle', 'foot', 'unconfirmed')(mode) && isOneOf(true, false)(isOn),
  );

/** Each column has its rule, and the stand-in that a copy uses for a value that breaks it. */
const RULES = {
  settings: {
    defaultKmRate: [isDecimal],
    weekStartDay: [isUpTo(6)],
    currency: [(code) => /^[A-Z]{3}$/.test(code)],
    roundingMinutes: [isOneOf(...ROUNDING_CHOICES)],
    backedUpAt: [orNull(isTime), null],
  },
  clients: {
    id: [isText],
    name: [isText, strings.recovery.lostClient],
    hourlyRate: [isDecimal, '0.00'],
    kmRateOverride: [orNull(isDecimal), null],
    notes: [isText, ''],
  },
  shifts: {
    id: [isText],
    clientId: [orNull(isText), null],
    status: [isOneOf('active', 'completed'), 'completed'],
    startAt: [isTime, null],
    endAt: [orNull(isTime), null],
    breakMinutes: [isUpTo(24 * 60), 0],
    hourlyRate: [isDecimal, '0.00'],
    kmRate: [isDecimal, '0.00'],
    gpsKm: [isUpTo(Number.MAX_SAFE_INTEGER), 0],
    km: [isDecimal, '0.00'],
    kmEdited: [isYesOrNo, 1],
    notes: [isText, ''],
    createdAt: [isTime, 0],
    updatedAt: [isTime, 0],
    zone: [isZone, null],
    tripChoices: [isJson(areChoices), '[]'],
    missedKm: [isDecimal, '0.00'],
  },
  tracks: {
    stoppedAt: [orNull(isTime), null],
    aliveAt: [isTime, 0],
    lastFixAt: [orNull(isTime), null],
    quietFrom: [orNull(isTime), null],
    quietUntil: [orNull(isTime), null],
    dating: [isJson((dating) => isTime(dating?.offset)), '{"offset":0,"rival":null}'],
    untracked: [isJson(areSpans), '[]'],
    correction: [isTime, 0],
    quietSpells: [isJson(areSpans), '[]'],
  },
  activityTypes: { id: [isText], label: [isText, strings.recovery.lostActivity] },
  activityLogs: { id: [isText], activityTypeId: [isText], at: [isTime, 0], note: [isText, ''] },
};

/** An older schema's rows lack some columns, and a column or a table needs no rule. */
const faultsOf = (table, row) =>
  Object.keys(row).filter((column) => RULES[table]?.[column]?.[0](row[column]) === false);

/** Returns the row itself if it is sound, a copy with stand-ins if it can have those, or else null. */
export function mended(table, row) {
  const standIns = faultsOf(table, row).map((column) => [column, RULES[table][column][1]]);
  if (standIns.some(([, value]) => value === undefined)) return null;
  return standIns.length === 0 ? row : { ...row, ...Object.fromEntries(standIns) };
}

/** Throws for a damaged row, because the worker's own records are never mended without their word. */
export function checked(table, row) {
  const isSound =
    row && Object.entries(RULES[table]).every(([column, [isValid]]) => isValid(row[column]));
  if (!isSound) throw new LogError('damaged');
  return row;
}
