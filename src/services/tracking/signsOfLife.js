import { isRunning, LONGEST_SHIFT } from '../../domain/shiftTimes';
import { afterAnswer } from '../../domain/tracking/signOfLife';
import { afterRevival } from '../../domain/tracking/untracked';
import { changeActiveTrack } from './activeTrack';
import { memory } from './memory';

/** Applies `change(life, time)` to a running shift. */
export async function noteSign(change) {
  await changeActiveTrack((track, shift, now) => {
    if (!isRunning(shift)) return track;
    // The app itself stops location at the limit, so the quiet spell after it says nothing.
    const at = Math.min(now, shift.startAt + LONGEST_SHIFT);
    const { untracked, life } = track;
    return {
      ...track,
      untracked: memory.hasShownLife ? untracked : afterRevival(untracked, life.aliveAt, at),
      life: change(life, at),
    };
  });
  memory.hasShownLife = true;
}

export const resumeQuietShift = () => noteSign(afterAnswer);
