// The one way in for every location. Deliveries wait here until they are saved, and those that pile
// up meanwhile are saved together.
import { withDb } from '../../db/connection';
import { lastOf } from '../../domain/lists';
import { MINUTE } from '../../domain/time';
import { toFix } from '../../domain/tracking/dating';
import { signalAfter } from '../../domain/tracking/status';
import { createQueue, withRetries } from '../../utils/async';
import { noteShownLife } from './activeTrack';
import { recordDeliveries } from './recording';
import { announceLogChanged, announceTrack, trackingStatus, updateStatus } from './status';

/** A whole shift at one fix a second. */
const MOST_UNSAVED = 24 * 3600;

/** While saving fails, only this many deliveries are tried, so each try costs the same. */
const PROBE = 10;

/** An older fix is no sign of a signal now, and may be one of a backlog. */
const RECENT = MINUTE;

const inTurn = createQueue();
let waiting = [];
let lastUsable = null;

/** The active shift's newest usable fix, which thinning may have passed over. */
export const lastUsableFix = () => lastUsable;

export function forgetLastFix() {
  lastUsable = null;
}

export function forgetUnsavedFixes() {
  waiting = [];
  forgetLastFix();
}

function report({ signs, now, saved, pastChanged }, deliveries) {
  const count = deliveries.reduce((sum, { fixes }) => sum + fixes.length, 0);
  const fresh = signs.filter(({ t }) => now - t <= RECENT);
  updateStatus({
    ...(signs.length > 0 && { paused: false }),
    signal: signalAfter(trackingStatus().signal, { count, taken: signs.length, fresh }, Date.now()),
  });
  if (saved) announceTrack(saved);
  if (pastChanged) announceLogChanged();
}

/** iOS hands a backlog over one event at a time. Timers may be frozen, so a read is the wait. */
async function letBacklogArrive() {
  const isBehind = ({ fixes, at }) => at - lastOf(fixes).t > RECENT;
  for (let count = 0; waiting.length > count && isBehind(lastOf(waiting));) {
    count = waiting.length;
    await withDb((db) => db.isInTransactionAsync());
  }
}

async function saveOldest(count) {
  const deliveries = waiting.slice(0, count);
  const outcome = await withRetries(() => withDb((db) => recordDeliveries(db, deliveries)));
  waiting.splice(0, deliveries.length);
  if (outcome.signs.length > 0) noteShownLife();
  if (outcome.newest?.t > (lastUsable?.t ?? 0)) lastUsable = outcome.newest;
  report(outcome, deliveries);
  return outcome;
}

async function drain() {
  let outcome = null;
  try {
    if (!trackingStatus().saveFailed) await letBacklogArrive();
    while (waiting.length > 0) {
      const isProbing = trackingStatus().saveFailed;
      outcome = await saveOldest(isProbing ? PROBE : Infinity);
      if (isProbing && (outcome.saved || waiting.length === 0)) updateStatus({ saveFailed: false });
    }
    return outcome;
  } catch (error) {
    waiting.splice(0, waiting.length - MOST_UNSAVED);
    updateStatus({ saveFailed: true });
    throw error;
  }
}

let nextDrain = null;

/** Resolves to what `recordDeliveries` last gave, or null. Rejects where fixes are still unsaved. */
export const saveWaitingFixes = () =>
  (nextDrain ??= inTurn(() => {
    nextDrain = null;
    return drain();
  }));

export function recordLocations(locations) {
  const at = Date.now();
  const fixes = locations.map((location) => toFix(location, at)).filter(({ t }) => isFinite(t));
  if (fixes.length > 0) waiting.push({ fixes, at });
  return saveWaitingFixes();
}
