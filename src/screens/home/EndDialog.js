import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { PlainDialog } from '../../components/dialogs/AppDialog';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { EndOffers } from '../../components/EndOffers';
import { MomentField } from '../../components/form/MomentField';
import { timesIn } from '../../components/format';
import { Notice } from '../../components/Notice';
import { kmIfEndedAt } from '../../domain/endedShift';
import { endsUpToNow } from '../../domain/endOffers';
import { isTooLong, readEndForm } from '../../domain/shiftTimes';
import { clockMinutesBetween, startOfClockMinute } from '../../domain/time';
import { useRunningRecord } from '../../hooks/useRunningRecord';
import { useShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { selectSettings } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { resume } from '../../store/shiftActions';
import { StopFacts } from './StopFacts';

const { ending } = strings;

/** Asks when a shift ended, offering the ends that its log observed. */
export function EndDialog({ shift, stopping, reason }) {
  const dispatch = useDispatch();
  const record = useRunningRecord(shift);
  const rounding = useSelector(selectSettings).roundingMinutes;
  const now = useShiftTime(startOfClockMinute);
  // What GPS finds meanwhile must not move a line under the thumb.
  const [offers] = useState(() => endsUpToNow(record, Date.now()));
  const { dayAndTime } = timesIn(shift.zone);
  const message = ending.reasons[reason](dayAndTime(shift.startAt));
  const answer = (more) => stopping.ask(stopping.question, more);
  const close = () => stopping.ask(null);
  const isQuiet = reason === 'quiet';
  const hasChoice = isQuiet || reason === 'long' || offers.length > 0;
  const { pickedEnd, isPicking } = stopping;

  if (pickedEnd || isPicking || !hasChoice) {
    // Stop closes the whole question, so the form must not go back to the list.
    function stopAt({ endAt }) {
      stopping.stopAt(endAt);
      return false;
    }
    // A clock that was changed has no say in what is the future.
    const latest = () =>
      reason === 'clockChanged' || record.track.correction ? Infinity : Date.now();
    // With nothing to offer, the end begins at the start: a guess could get billed unread.
    return (
      <FormDialog
        title={pickedEnd ? ending.confirmPicked(dayAndTime(pickedEnd)) : ending.title}
        cancelLabel={pickedEnd && strings.common.back}
        message={message}
        confirm={{ label: strings.home.stop, tone: 'red' }}
        initialValues={{ endAt: pickedEnd ?? offers[0]?.at ?? shift.startAt }}
        read={(values) => readEndForm(values, shift, latest())}
        save={stopAt}
        onClose={hasChoice ? () => answer() : close}
      >
        {(form) => (
          <>
            {!pickedEnd && (
              <MomentField label={strings.shift.end} zone={shift.zone} {...form.field('endAt')} />
            )}
            {pickedEnd && !form.data && <Notice tone="red" text={form.errors.endAt} />}
            {form.data && <StopFacts record={record} endAt={form.data.endAt} />}
          </>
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
      {reason === 'long' && (
        <ActionButton
          tone="red"
          label={ending.stopNow(length)}
          onPress={() => stopping.ask('confirm', { vouchedAt: Date.now() })}
        />
      )}
      <ActionButton label={ending.pick} onPress={() => answer({ isPicking: true })} />
      <EndOffers
        {...{ offers, shift, rounding }}
        kmAt={(endAt) => kmIfEndedAt(record, endAt, Date.now()).km}
        onPick={(at) => answer({ pickedEnd: at })}
      />
    </PlainDialog>
  );
}
