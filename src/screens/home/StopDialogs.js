import { useSelector } from 'react-redux';

import { isRunning } from '../../domain/shiftTimes';
import { quietSince } from '../../domain/tracking/signOfLife';
import { selectLiveTrack } from '../../store/liveSlice';
import { ConfirmStopDialog } from './ConfirmStopDialog';
import { EndDialog } from './EndDialog';

export function StopDialogs({ shift, stopping }) {
  const lastFixAt = useSelector((state) => {
    const track = selectLiveTrack(state);
    return track && quietSince(track.life);
  });
  const { question, busy, unsavedEnd } = stopping;
  if (question === 'confirm') return <ConfirmStopDialog {...{ shift, stopping }} />;

  const isQuiet = lastFixAt !== null && !busy && unsavedEnd === null && isRunning(shift);
  const reason = question ?? (isQuiet && 'quiet');
  // A backlog can move the last sign, which makes it another question.
  return reason && <EndDialog key={lastFixAt} {...{ shift, stopping, reason }} />;
}
