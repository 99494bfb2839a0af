import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { AppDialog, inPortal } from '../../components/dialogs/AppDialog';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { MomentField } from '../../components/form/MomentField';
import { quietSince as quietFrom } from '../../domain/gps/signOfLife';
import { endError, isRunning, isTooLong, readEndForm } from '../../domain/shiftTimes';
import { dayOf } from '../../domain/time';
import { useClock } from '../../hooks/useClock';
import { strings } from '../../i18n/strings';
import { orNotify } from '../../store/noticeSlice';
import { resume } from '../../store/shiftActions';
import { formatDayAndTime, formatTimeFrom } from '../../utils/format';

const { ending, home } = strings;

const QuietDialog = inPortal(({ shift, lastPointAt, stopping, onResume }) => {
  const time = formatTimeFrom(useClock(dayOf), lastPointAt);
  const canResume = useClock((now) => !isTooLong(shift.startAt, now));
  return (
    <AppDialog title={ending.quietTitle} message={ending.quietMessage(time)}>
      {canResume && <ActionButton mode="filled" label={ending.resume} onPress={onResume} />}
      {!endError(shift.startAt, lastPointAt) && (
        <ActionButton label={ending.stopAt(time)} onPress={() => stopping.stopAt(lastPointAt)} />
      )}
      <ActionButton label={ending.pick} onPress={() => stopping.ask('quiet')} />
    </AppDialog>
  );
});

export function StopDialogs({ shift, stopping }) {
  const dispatch = useDispatch();
  const quietSince = useSelector(({ live }) => live.track && quietFrom(live.track.life));
  const { question, ask, busy } = stopping;
  const close = () => ask(null);

  if (question === 'confirm') {
    return (
      <ConfirmDialog
        {...home.confirmStop}
        label={home.stop}
        onConfirm={() => stopping.stopAt()}
        onClose={close}
      />
    );
  }
  if (question) {
    // With no last point to offer, the end begins at the start: a guess could get billed unread.
    return (
      <FormDialog
        title={ending.title}
        message={ending.reasons[question](formatDayAndTime(shift.startAt))}
        confirm={{ label: home.stop, tone: 'red' }}
        initialValues={{ endAt: quietSince ?? shift.startAt }}
        read={(values) => readEndForm(values, shift, Date.now(), question)}
        save={({ endAt }) => stopping.stopAt(endAt)}
        onClose={close}
      >
        {(form) => <MomentField label={strings.shift.end} {...form.field('endAt')} />}
      </FormDialog>
    );
  }
  if (quietSince === null || busy || !isRunning(shift)) return null;
  const onResume = () => dispatch(orNotify(resume()));
  return <QuietDialog {...{ shift, stopping, onResume }} lastPointAt={quietSince} />;
}
