import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { isRunning } from '../domain/shiftTimes';
import { stopQuestion } from '../domain/stopQuestion';
import { selectLiveTrack } from '../store/liveSlice';
import { stop } from '../store/shiftActions';

/**
 * Runs the steps of Stop. `question` is null, "confirm", or the reason for asking when the shift
 * ended. The answer that awaits confirming is a `pickedEnd`, or "now" as `vouchedAt` a moment, or
 * one that the worker `isPicking` themselves.
 */
export function useStopping(shift, onStopped) {
  const dispatch = useDispatch();
  const store = useStore();
  const unsavedEnd = useSelector((state) => state.live.gps.unsavedEnd);
  const [asked, setAsked] = useState(null);
  const [busyWith, setBusyWith] = useState(null);
  // A question left open when its shift ended must not greet the next one.
  const step = shift && asked?.shiftId === shift.id ? asked : { question: null };
  const ask = (next, more) => setAsked({ shiftId: shift.id, question: next, ...more });

  // By way of an effect, so that `onStopped` knows what the worker is doing after the wait.
  const [stoppedId, setStoppedId] = useState(null);
  const reportStopped = useEffectEvent(onStopped);
  useEffect(() => {
    if (stoppedId) reportStopped(stoppedId);
  }, [stoppedId]);

  async function stopAt(pickedEnd) {
    ask(null);
    setBusyWith(shift.id);
    const { isSaved, askForEnd } = await dispatch(stop(shift.id, pickedEnd));
    setBusyWith(null);
    if (askForEnd) ask(askForEnd);
    if (isSaved) setStoppedId(shift.id);
  }

  const questionNow = () =>
    stopQuestion(shift, selectLiveTrack(store.getState()), Date.now(), step.vouchedAt);
  // A shift that has its end already was confirmed, but could not be saved.
  const begin = () => (isRunning(shift) && unsavedEnd === null ? ask(questionNow()) : stopAt());
  // The confirmation may have been left open for hours.
  const confirm = () => (questionNow() === 'confirm' ? stopAt() : ask(questionNow()));

  return { ...step, busy: busyWith === shift?.id, unsavedEnd, ask, begin, confirm, stopAt };
}
