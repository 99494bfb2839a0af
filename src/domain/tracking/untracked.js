// The spans in which the app knew that it was not tracking: `{ from, to, cause }`, oldest first,
// with `to` null while one lasts. The causes are noPermission, off, paused, ended and heldBack.
import { lastOf } from '../lists';
import { MINUTE } from '../time';

/** A working phone can go this long without a fix indoors. */
const ABSENCE = 5 * MINUTE;

/** The app learns of these only when it next looks, so they date from the last fix. */
const NOTICED_LATE = ['off', 'noPermission'];

export const openCause = (spans) => (lastOf(spans)?.to === null ? lastOf(spans).cause : null);

/** Ends the open span and begins one for `cause`, if any. */
export function withCause(spans, cause, now, lastFixAt) {
  const closed = spans.map((span) => ({ ...span, to: span.to ?? now }));
  if (!cause) return closed;
  const since = NOTICED_LATE.includes(cause) ? lastFixAt : now;
  return [...closed, { from: Math.max(since, lastOf(closed)?.to ?? since), to: null, cause }];
}

/** For the first sign of life since the app was last ended. */
export function afterRevival(spans, aliveAt, at) {
  if (openCause(spans) || at - aliveAt <= ABSENCE) return spans;
  const last = lastOf(spans);
  const goesOn = last?.cause === 'ended' && aliveAt - last.to <= MINUTE;
  const span = { from: goesOn ? last.from : aliveAt, to: at, cause: 'ended' };
  return [...(goesOn ? spans.slice(0, -1) : spans), span];
}

/** A backlog that the phone held on to shows that it went on tracking. `fixes` are in order. */
export function afterBacklog(spans, fixes) {
  const last = lastOf(spans);
  if (last?.cause !== 'ended' || !fixes.some(({ t }) => t > last.from && t < last.to)) return spans;
  const from = fixes.reduce((end, { t }) => (t > end && t - end <= ABSENCE ? t : end), last.from);
  return [...spans.slice(0, -1), ...(last.to - from > ABSENCE ? [{ ...last, from }] : [])];
}
