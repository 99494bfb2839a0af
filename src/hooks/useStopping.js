import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { isRunning, reasonToAskForEnd } from '../domain/shiftTimes';
import { selectSetBack } from '../store/liveSlice';
import { stop } from '../store/shiftActions';

/** The steps of Stop. `question` is null, "confirm", or the reason for asking for the end time. */
export function useStopping(shift, onStopped) {
  const dispatch = useDispatch();
  const setBack = useSelector(selectSetBack);
  const unsavedEnd = useSelector((state) => state.live.gps.unsavedEnd);
  const [asked, setAsked] = useState(null);
  const [busy, setBusy] = useState(false);
  // A question left open when its shift ended must not greet the next one.
  const question = shift && asked?.shiftId === shift.id ? asked.question : null;
  const ask = (next) => setAsked({ shiftId: shift.id, question: next });

  async function stopAt(pickedEnd) {
    setBusy(true);
    const { isSaved, askForEnd } = await dispatch(stop(shift.id, pickedEnd));
    setBusy(false);
    if (askForEnd) ask(askForEnd);
    if (isSaved) onStopped(shift.id);
  }

  // A shift that has its end already was confirmed, but could not be saved.
  const begin = () =>
    isRunning(shift) && unsavedEnd === null
      ? ask(reasonToAskForEnd(shift, setBack, Date.now() + setBack) ?? 'confirm')
      : stopAt();

  return { question, ask, busy, unsavedEnd, begin, stopAt };
}
