import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { PlainDialog } from '../../components/dialogs/AppDialog';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { EndOffers } from '../../components/EndOffers';
import { MomentField } from '../../components/form/MomentField';
import { timesIn } from '../../components/format';
import { endOffers } from '../../domain/endOffers';
import { isTooLong, readEndForm } from '../../domain/shiftTimes';
import { clockMinutesBetween, MINUTE, startOfClockMinute } from '../../domain/time';
import { measureShift } from '../../domain/trips/measurement';
import { useNow } from '../../hooks/useNow';
import { useReadShiftTime, useShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { selectLiveTrack } from '../../store/liveSlice';
import { orNotify } from '../../store/noticeSlice';
import { resume } from '../../store/shiftActions';

const { ending } = strings;

/** Asks when a shift ended, offering the ends that its log supports. */
export function EndDialog({ shift, stopping, reason, lastFixAt }) {
  const dispatch = useDispatch();
  const track = useSelector(selectLiveTrack);
  const readShiftTime = useReadShiftTime();
  const activities = useSelector((state) => state.live.activities);
  const now = useShiftTime(startOfClockMinute);
  const phoneNow = useNow(startOfClockMinute);
  const offers = endOffers(shift, {
    trips: track ? measureShift(shift, track).trips : [],
    activities,
    until: Math.max(now, phoneNow) + MINUTE,
    lastFixAt,
    ...(now !== phoneNow && { oldClockAt: now, phoneClockAt: phoneNow }),
  });
  const message = ending.reasons[reason](timesIn(shift.zone).dayAndTime(shift.startAt));
  const close = () => stopping.ask(null);
  const isQuiet = reason === 'quiet';
  const hasChoice = isQuiet || reason === 'long' || offers.length > 0;

  if (stopping.isPicking || !hasChoice) {
    // With nothing to offer, the end begins at the start: a guess could get billed unread.
    return (
      <FormDialog
        title={ending.title}
        message={message}
        confirm={{ label: strings.home.stop, tone: 'red' }}
        initialValues={{ endAt: offers[0]?.at ?? shift.startAt }}
        read={(values) => readEndForm(values, shift, readShiftTime(), reason)}
        save={({ endAt }) => void stopping.stopAt(endAt)}
        onClose={close}
      >
        {(form) => (
          <MomentField label={strings.shift.end} zone={shift.zone} {...form.field('endAt')} />
        )}
      </FormDialog>
    );
  }

  const length = strings.shift.inHoursAndMinutes(clockMinutesBetween(shift.startAt, now));
  return (
    <PlainDialog
      title={isQuiet ? ending.quietTitle : ending.title}
      message={message}
      cancel={isQuiet ? undefined : { onPress: close }}
    >
      {isQuiet && !isTooLong(shift.startAt, now) && (
        <ActionButton
          mode="filled"
          label={ending.resume}
          onPress={() => dispatch(orNotify(resume()))}
        />
      )}
      <EndOffers {...{ offers, now }} zone={shift.zone} onPick={stopping.stopAt} />
      {reason === 'long' && (
        <ActionButton tone="red" label={ending.stopNow(length)} onPress={() => stopping.stopAt()} />
      )}
      <ActionButton label={ending.pick} onPress={() => stopping.ask(reason, { isPicking: true })} />
    </PlainDialog>
  );
}
