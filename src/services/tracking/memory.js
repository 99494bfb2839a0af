// This is all that tracking holds outside SQLite. It is lost whenever the phone ends the app.
import { refusedStop } from '../../db/flags';
import { FRESH_STATUS, updateStatus } from './status';

const ofOneShift = () => ({
  /** A turn, or the end, may be among these fixes, which the meter passed over just now. */
  passed: [],
  /** This pairs the last reading of the phone's uptime with the shift time then. */
  timeReading: null,
  /** This is a confirmed Stop, `{ shiftId, at, pickedEnd }`, that could not be saved. */
  unsavedStop: null,
  awaitsFinalFix: false,
  /**
   * This is the active `{ shift, track }` as tracking last read it. A screen may have changed the
   * shift since, so it serves only to tell whether a fix needs saving, and is never written back.
   */
  lastRead: null,
});

export const memory = {
  ...ofOneShift(),
  /** These deliveries are not saved yet. They may be a stopped shift's. */
  waiting: [],
  /** This holds the GPS `mode` that was last started, and when it was last `heardAt`. */
  started: null,
  /** This is false only once the log has been seen to have no active shift. */
  mayHaveShift: true,
  /** The time before a runtime first notes a sign of life was an absence. */
  hasShownLife: false,
  hasRecalledStop: false,
};

export function forgetShift() {
  Object.assign(memory, ofOneShift());
  updateStatus(FRESH_STATUS);
}

/** Drops all that tracking holds about a log which has been erased or replaced. */
export async function forgetLog() {
  forgetShift();
  memory.waiting = [];
  // If this fails, the next launch finds no shift for that Stop, and clears the flag then.
  await refusedStop.clear().catch(() => {});
}
