import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { PlainDialog } from '../../components/dialogs/AppDialog';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { EndOffers } from '../../components/EndOffers';
import { MomentField } from '../../components/form/MomentField';
import { timesIn } from '../../components/format';
import { endsUpToNow } from '../../domain/endOffers';
import { isTooLong, readEndForm } from '../../domain/shiftTimes';
import { clockMinutesBetween, startOfClockMinute } from '../../domain/time';
import { useRunningRecord } from '../../hooks/useRunningRecord';
import { useReadShiftTime, useShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { orNotify } from '../../store/noticeSlice';
import { resume } from '../../store/shiftActions';
import { StopFacts } from './StopFacts';

const { ending } = strings;

/** Asks when a shift ended, offering the ends that its log observed. */
export function EndDialog({ shift, stopping, reason }) {
  const dispatch = useDispatch();
  const record = useRunningRecord(shift);
  const readShiftTime = useReadShiftTime();
  const now = useShiftTime(startOfClockMinute);
  // What GPS finds meanwhile must not move a line under the thumb.
  const [offers] = useState(() => endsUpToNow(record, Date.now()));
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
          <>
            <MomentField label={strings.shift.end} zone={shift.zone} {...form.field('endAt')} />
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
        <ActionButton tone="red" label={ending.stopNow(length)} onPress={() => stopping.stopAt()} />
      )}
      <ActionButton label={ending.pick} onPress={() => stopping.ask(reason, { isPicking: true })} />
      <EndOffers
        {...{ offers, now }}
        zone={shift.zone}
        onPick={(pickedEnd) => stopping.ask(stopping.question, { pickedEnd })}
      />
    </PlainDialog>
  );
}
