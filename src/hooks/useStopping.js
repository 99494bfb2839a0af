import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { isRunning, reasonToAskForEnd } from '../domain/shiftTimes';
import { strings } from '../i18n/strings';
import { noticeShown } from '../store/noticeSlice';
import { stop } from '../store/shiftActions';

/** The steps of Stop. `question` is null, "confirm", or the reason for asking for the end time. */
export function useStopping(shift, onStopped) {
  const dispatch = useDispatch();
  const [asked, setAsked] = useState(null);
  const [busy, setBusy] = useState(false);
  // A question left open when its shift ended must not greet the next one.
  const question = shift && asked?.shiftId === shift.id ? asked.question : null;
  const ask = (next) => setAsked({ shiftId: shift.id, question: next });

  /** Rejects where the shift could not be saved. */
  async function stopAt(pickedEnd) {
    setBusy(true);
    try {
      const { shiftId, askForEnd } = await dispatch(stop(pickedEnd));
      if (askForEnd) ask(askForEnd);
      if (shiftId) onStopped(shiftId);
    } finally {
      setBusy(false);
    }
  }

  const stopOrNotify = (pickedEnd) =>
    stopAt(pickedEnd).catch(() => dispatch(noticeShown(strings.home.notStopped)));

  // A shift that has its end already was confirmed, but could not be completed.
  const begin = () =>
    isRunning(shift)
      ? ask(reasonToAskForEnd(shift, null, Date.now()) ?? 'confirm')
      : stopOrNotify();

  return { question, ask, busy, begin, stopAt, stopOrNotify };
}
