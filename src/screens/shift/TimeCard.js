import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { hoursOf } from '../../components/figures';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MomentField } from '../../components/form/MomentField';
import { NUMERIC, TextField } from '../../components/form/TextField';
import { timesIn } from '../../components/format';
import { memoByValue } from '../../components/memoByValue';
import { Notice } from '../../components/Notice';
import { clientOptions } from '../../components/options';
import { ValueRow } from '../../components/ValueRow';
import { withClient, withStartAndEndDay, withTimes } from '../../domain/shiftForm';
import { warningAboutTimes, isRunning } from '../../domain/shiftTimes';
import { useOverlappingShift } from '../../hooks/useShiftRecord';
import { strings } from '../../i18n/strings';
import { selectClients, selectSettings } from '../../store/logSlice';
import { EarlierEnds } from './EarlierEnds';

const text = strings.shift;

function describeOverlap(other) {
  const { day, span } = timesIn(other.zone);
  return text.overlap(
    other.clientName ?? strings.noClient,
    `${day(other.startAt)}, ${span(other)}`,
  );
}

/** `fields` are the form's, `shift` is as the form opened it, and `now` is by its clock. */
export const TimeCard = memoByValue(function TimeCard(props) {
  const { fields, setValues, shift, ends, paidMinutes, now, isNew } = props;
  const settings = useSelector(selectSettings);
  const values = { startAt: fields.startAt.value, endAt: fields.endAt.value };
  const { zone } = shift;
  const running = isRunning(values);
  const pay = paidMinutes !== undefined && { minutes: paidMinutes };
  const clients = useSelector(selectClients).filter(
    ({ id, archived }) => !archived || !running || id === shift.clientId,
  );
  const overlapping = useOverlappingShift(shift.id, values.startAt, values.endAt);
  const isRetimed = values.startAt !== shift.startAt || values.endAt !== shift.endAt;
  const warning = warningAboutTimes(values, now);

  function changeClient(clientId) {
    const client = clients.find(({ id }) => id === clientId);
    setValues((form) => withClient(form, client, { settings, saved: shift }));
  }
  const changeStart = (startAt) =>
    setValues((form) =>
      isNew ? withStartAndEndDay(form, startAt, zone) : withTimes(form, { startAt }, zone),
    );
  const changeEnd = (endAt) => setValues((form) => withTimes(form, { endAt }, zone));

  return (
    <Card title={text.timeCard}>
      <ChoiceField
        label={text.client}
        options={clientOptions(clients)}
        value={fields.clientId.value}
        hint={fields.clientId.value === shift.clientId ? undefined : text.ratesRefilled}
        onChange={changeClient}
      />
      <MomentField label={text.start} zone={zone} {...fields.startAt} onChange={changeStart} />
      {!running && (
        <>
          <MomentField label={text.end} zone={zone} {...fields.endAt} onChange={changeEnd} />
          <EarlierEnds {...ends} onPick={changeEnd} />
        </>
      )}
      {(warning === 'future' || (warning && isRetimed)) && <Notice text={text.warnings[warning]} />}
      <TextField
        label={text.breakMinutes}
        {...NUMERIC}
        inputMode="numeric"
        {...fields.breakMinutes}
      />
      {!running && (
        <ValueRow
          testID="paid-hours"
          tone="blue"
          label={text.paidHours}
          detail={pay && text.inHoursAndMinutes(pay.minutes)}
          value={pay ? hoursOf(pay) : strings.common.unknown}
        />
      )}
      {overlapping && (isRetimed || !isNew) && <Notice text={describeOverlap(overlapping)} />}
    </Card>
  );
});
