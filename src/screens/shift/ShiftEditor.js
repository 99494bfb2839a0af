import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { Figure } from '../../components/Figure';
import { FormFooter } from '../../components/form/FormFooter';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { NUMERIC, TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Notice } from '../../components/Notice';
import { Row, Share } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ActivitiesCard } from './ActivitiesCard';
import { DeleteShiftDialog } from '../../components/dialogs/DeleteShiftDialog';
import { KilometresCard } from './KilometresCard';
import { cappedText } from '../../constants/theme';
import { measureShift } from '../../domain/gps/measurement';
import { formOfShift, hasZeroRate, payOfForm, readShiftForm } from '../../domain/shiftForm';
import { figuresFor } from '../../domain/shiftKm';
import { isRunning } from '../../domain/shiftTimes';
import { startOfClockMinute } from '../../domain/time';
import { useClock } from '../../hooks/useClock';
import { useMoney } from '../../hooks/useMoney';
import { strings } from '../../i18n/strings';
import { selectActivityTypes, selectSettings } from '../../store/logSlice';
import { noticeShown, orNotify } from '../../store/noticeSlice';
import { removeShift, saveShift } from '../../store/shiftActions';
import { TimeCard } from './TimeCard';

const text = strings.shift;

export function ShiftEditor({ record, isNew, onBack }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const { roundingMinutes } = useSelector(selectSettings);
  const types = useSelector(selectActivityTypes);
  // `record` follows the database, and loses its shift on delete. The form keeps its first view.
  const [opened] = useState(record);
  const shift = record.shift ?? opened.shift;

  const track = record.track ?? opened.track;
  const measure = ({ startAt, endAt, tripChoices }) =>
    measureShift({ ...shift, startAt, endAt: endAt ?? shift.endAt, tripChoices }, track);

  const form = useForm({
    initialValues: formOfShift(opened.shift, opened.activities),
    read: (values) =>
      readShiftForm(values, {
        savedStartAt: opened.shift.startAt,
        shownKm: figuresFor(shift, values, measure(values)).km,
        now: Date.now() + track.life.setBack,
      }),
    save: async (edits) => {
      await dispatch(saveShift(opened.shift, edits));
      dispatch(noticeShown(text.saved));
    },
  });
  const { startAt, endAt } = form.values;
  const running = isRunning(form.values);
  const gps = measure(form.values);
  const figures = figuresFor(shift, form.values, gps);
  const payUntil = useClock(
    (now) => endAt ?? shift.endAt ?? startOfClockMinute(now + track.life.setBack),
  );
  const pay = payOfForm(form.values, { shownKm: figures.km, payUntil, roundingMinutes });

  async function remove() {
    if (await dispatch(orNotify(removeShift(shift.id)))) form.setStatus('done');
  }

  return (
    <Screen
      title={isNew ? text.newTitle : running ? text.runningTitle : text.title}
      onBack={onBack}
      footer={
        <FormFooter form={form}>
          <Figure
            centred={false}
            variant="title"
            tone="green"
            testID="earnings"
            {...cappedText}
            label={running ? text.earningsSoFar : strings.figures.earnings}
            value={pay ? money.amount(pay.cents) : strings.common.unknown}
          />
        </FormFooter>
      }
    >
      <TimeCard {...{ form, pay, isNew }} shift={opened.shift} />
      <KilometresCard {...{ form, gps, shift }} km={figures.km} setBack={track.life.setBack} />
      <Card title={text.ratesCard}>
        <Row wraps>
          <Share>
            <TextField label={text.hourlyRate} {...NUMERIC} {...form.field('hourlyRate')} />
          </Share>
          <Share>
            <TextField label={text.kmRate} {...NUMERIC} {...form.field('kmRate')} />
          </Share>
        </Row>
        {hasZeroRate(form.values) && <Notice text={text.zeroRate} />}
      </Card>
      <ActivitiesCard {...{ types, startAt, endAt }} {...form.field('activities')} />
      <Card>
        <TextField label={strings.common.notes} multiline {...form.field('notes')} />
      </Card>
      {!isNew && (
        <DeleteButton label={text.delete}>
          {(close) => <DeleteShiftDialog shift={shift} onConfirm={remove} onClose={close} />}
        </DeleteButton>
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}
