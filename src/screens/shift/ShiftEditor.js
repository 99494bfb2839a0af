import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { DeleteShiftDialog } from '../../components/dialogs/DeleteShiftDialog';
import { FormFooter } from '../../components/form/FormFooter';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { timesIn } from '../../components/format';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isInside } from '../../domain/activityTimes';
import { earlierEnds } from '../../domain/endOffers';
import { isListChangedSinceTyped, kmIfEndingAt } from '../../domain/kmForm';
import { payFor } from '../../domain/pay';
import { formOfShift, readShiftForm } from '../../domain/shiftForm';
import { isRunning } from '../../domain/shiftTimes';
import { startOfClockMinute } from '../../domain/time';
import { shiftTime } from '../../domain/tracking/shiftTime';
import { useNow } from '../../hooks/useNow';
import { useShiftDraft } from '../../hooks/useShiftDraft';
import { strings } from '../../i18n/strings';
import { selectActivityTypes, selectClients, selectSettings } from '../../store/logSlice';
import { noticeShown, orNotify } from '../../store/noticeSlice';
import { removeShift, saveShift } from '../../store/shiftActions';
import { ActivitiesCard } from './ActivitiesCard';
import { FooterFigures } from './FooterFigures';
import { KilometresCard } from './KilometresCard';
import { RatesCard } from './RatesCard';
import { TimeCard } from './TimeCard';
import { WhichKmDialog } from './WhichKmDialog';

const text = strings.shift;

const TIME_FIELDS = ['clientId', 'startAt', 'endAt', 'breakMinutes'];

export function ShiftEditor({ record, draftName, isNew, onBack }) {
  const dispatch = useDispatch();
  const { roundingMinutes } = useSelector(selectSettings);
  const types = useSelector(selectActivityTypes);
  // `record` follows the database, and loses its shift on delete. The form keeps its first view.
  const [opened] = useState(record);
  const shift = record.shift ?? opened.shift;
  const track = record.track ?? opened.track;

  const [question, setQuestion] = useState(null);
  const askWhichKm = () =>
    new Promise((onAnswer) => setQuestion({ onAnswer })).finally(() => setQuestion(null));

  const form = useForm({
    // Every error here blanks the earnings, which must not happen without a word.
    isEager: true,
    initialValues: formOfShift(opened.shift, opened.activities),
    read: (values) =>
      readShiftForm(values, { shift, track }, shift.endAt ?? shiftTime(track, Date.now())),
    save: async (data) => {
      const edits = isListChangedSinceTyped(data, shift, track) ? await askWhichKm() : data;
      if (!edits) return false;
      await dispatch(saveShift({ opened: opened.shift, form: edits, draftName }));
      dispatch(noticeShown(text.saved));
    },
  });
  const draft = useShiftDraft(form, draftName, { shift, isNew });
  const running = isRunning(form.values);
  const { gps, km } = form.reading;
  const offers =
    running || isNew
      ? []
      : earlierEnds(form.values, { zone: shift.zone, measurement: gps, life: track.life });
  // Trips are what a worker has to check, so they come first. The order then stays as it opened.
  const [hasTrips] = useState(gps.trips.length > 0);
  const kilometres = <KilometresCard {...{ form, shift, offers }} />;
  const now = useNow((time) => startOfClockMinute(shiftTime(track, time)));
  const endAt = form.values.endAt ?? shift.endAt ?? now;
  const pay = form.data && payFor({ ...form.data, endAt, km: form.data.km ?? km }, roundingMinutes);
  const client = useSelector(selectClients).find(({ id }) => id === form.values.clientId);

  const endFigures = {
    shift: { ...shift, ...form.data, startAt: form.values.startAt },
    rounding: roundingMinutes,
    kmAt: (at) => kmIfEndingAt(at, form.values, { shift, track }),
  };
  const times = { startAt: form.values.startAt, endAt, isRunning: running };
  const outside = form.data?.activities.filter(({ at }) => !isInside(at, times)).length;

  async function remove() {
    if (await dispatch(orNotify(removeShift(shift.id)))) form.setStatus('done');
  }

  return (
    <Screen
      title={isNew ? text.newTitle : (client?.name ?? strings.noClient)}
      subtitle={timesIn(shift.zone).day(form.values.startAt)}
      onBack={onBack}
      footer={
        <FormFooter form={form} childrenWidth={210}>
          <FooterFigures pay={pay} />
        </FormFooter>
      }
    >
      {draft.wasRestored && <Notice tone="blue" text={text.restored} />}
      {outside > 0 && <Notice text={strings.activities.someOutside(outside)} />}
      {hasTrips && kilometres}
      <TimeCard
        {...{ now, isNew }}
        ends={{ offers, ...(offers.length > 0 && endFigures) }}
        fields={Object.fromEntries(TIME_FIELDS.map((name) => [name, form.field(name)]))}
        setValues={form.setValues}
        shift={opened.shift}
        paidMinutes={pay?.minutes}
      />
      {!hasTrips && kilometres}
      <RatesCard hourlyRate={form.field('hourlyRate')} kmRate={form.field('kmRate')} />
      <ActivitiesCard
        types={types}
        zone={shift.zone}
        times={times}
        editing={form.values.openActivity}
        setEditing={form.field('openActivity').onChange}
        {...form.field('activities')}
      />
      <Card>
        <TextField label={strings.common.notes} multiline {...form.field('notes')} />
      </Card>
      {!isNew && (
        <DeleteButton label={text.delete}>
          {(close) => <DeleteShiftDialog shift={shift} onConfirm={remove} onClose={close} />}
        </DeleteButton>
      )}
      {question && <WhichKmDialog reading={form.reading} {...question} />}
      <LeaveGuard form={form} onDiscard={draft.discard} />
    </Screen>
  );
}
