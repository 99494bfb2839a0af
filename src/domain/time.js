// Times are epoch milliseconds. A range is `{ from, to }`, and `to` is outside it.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const startOfClockMinute = (time) => Math.floor(time / MINUTE) * MINUTE;

/** Minutes between two times as their clocks read, so that a timesheet adds up by hand. */
export const clockMinutesBetween = (from, to) =>
  (startOfClockMinute(to) - startOfClockMinute(from)) / MINUTE;

export const overlaps = (a, b) => a.from < b.to && b.from < a.to;

export const cutTo = (range, { from, to }) => ({
  from: Math.max(range.from, from),
  to: Math.min(range.to, to),
});
