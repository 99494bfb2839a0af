import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { DeleteShiftDialog } from '../../components/dialogs/DeleteShiftDialog';
import { FormFooter } from '../../components/form/FormFooter';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isInside } from '../../domain/activityTimes';
import { earlierEnds } from '../../domain/endOffers';
import { formOfShift, payOfForm, readShiftForm } from '../../domain/shiftForm';
import { figuresFor } from '../../domain/shiftKm';
import { isRunning } from '../../domain/shiftTimes';
import { startOfClockMinute } from '../../domain/time';
import { shiftTime } from '../../domain/tracking/shiftTime';
import { measureShift } from '../../domain/trips/measurement';
import { useCorrection } from '../../hooks/useCorrection';
import { useNow } from '../../hooks/useNow';
import { useShiftDraft } from '../../hooks/useShiftDraft';
import { useReadShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { selectActivityTypes, selectSettings } from '../../store/logSlice';
import { noticeShown, orNotify } from '../../store/noticeSlice';
import { removeShift, saveShift } from '../../store/shiftActions';
import { ActivitiesCard } from './ActivitiesCard';
import { FooterFigures } from './FooterFigures';
import { KilometresCard } from './KilometresCard';
import { RatesCard } from './RatesCard';
import { TimeCard } from './TimeCard';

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
  const readShiftTime = useReadShiftTime();

  function read(values) {
    const { startAt, endAt, tripChoices } = values;
    const gps = measureShift(
      { ...shift, startAt, endAt: endAt ?? shift.endAt, tripChoices },
      track,
    );
    const { km } = figuresFor(shift, values, gps);
    const checked = readShiftForm(values, {
      savedStartAt: opened.shift.startAt,
      savedNotes: opened.shift.notes,
      shownKm: km,
      zone: shift.zone,
      now: shift.endAt ?? readShiftTime(),
    });
    return { ...checked, gps, km };
  }

  const form = useForm({
    // Every error here blanks the earnings, which must not happen without a word.
    isEager: true,
    initialValues: formOfShift(opened.shift, opened.activities),
    read,
    save: async (edits) => {
      await dispatch(saveShift({ opened: opened.shift, form: edits, draftName }));
      dispatch(noticeShown(text.saved));
    },
  });
  const draft = useShiftDraft(form, draftName, { shift, isNew });
  const running = isRunning(form.values);
  const { gps, km } = form.reading;
  const correct = useCorrection(form, track);
  // Trips are what a worker has to check, so they come first. The order then stays as it opened.
  const [hasTrips] = useState(gps.trips.length > 0);
  const kilometres = <KilometresCard {...{ form, shift, track, correct }} />;
  const now = useNow((time) => startOfClockMinute(shiftTime(track, time)));
  const endAt = form.values.endAt ?? shift.endAt ?? now;
  const pay = form.data && payOfForm(form.data, { shownKm: km, payUntil: endAt, roundingMinutes });

  const times = { startAt: form.values.startAt, endAt, isRunning: running };
  const outside = form.data?.activities.filter(({ at }) => !isInside(at, times)).length;

  async function remove() {
    if (await dispatch(orNotify(removeShift(shift.id)))) form.setStatus('done');
  }

  return (
    <Screen
      title={isNew ? text.newTitle : running ? text.runningTitle : text.title}
      onBack={onBack}
      footer={
        <FormFooter form={form} childrenWidth={220}>
          <FooterFigures pay={pay} isRunning={running} />
        </FormFooter>
      }
    >
      {draft.wasRestored && <Notice tone="blue" text={text.restored} />}
      {outside > 0 && <Notice text={strings.activities.someOutside(outside)} />}
      {hasTrips && kilometres}
      <TimeCard
        {...{ now, isNew, correct }}
        fields={Object.fromEntries(TIME_FIELDS.map((name) => [name, form.field(name)]))}
        setValues={form.setValues}
        shift={opened.shift}
        offers={
          running || isNew
            ? []
            : earlierEnds(form.values, { zone: shift.zone, measurement: gps, life: track.life })
        }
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
      <LeaveGuard form={form} onDiscard={draft.discard} />
    </Screen>
  );
}
