import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { hoursOf } from '../../components/figures';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MomentField } from '../../components/form/MomentField';
import { NUMERIC, TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { clientOptions } from '../../components/options';
import { ValueRow } from '../../components/ValueRow';
import { withClient, withStartAndEndDay } from '../../domain/shiftForm';
import { isRunning } from '../../domain/shiftTimes';
import { useOverlappingShift } from '../../hooks/useShiftRecord';
import { strings } from '../../i18n/strings';
import { selectClients, selectSettings } from '../../store/logSlice';
import { formatDay, formatTimeSpan } from '../../utils/format';

const text = strings.shift;

const describeOverlap = (other) =>
  text.overlap(
    other.clientName ?? strings.noClient,
    `${formatDay(other.startAt)}, ${formatTimeSpan(other)}`,
  );

export function TimeCard({ form, shift, pay, isNew }) {
  const settings = useSelector(selectSettings);
  const clients = useSelector(selectClients).filter(
    ({ id, archived }) => !archived || id === shift.clientId,
  );
  const { values, errors, setValues } = form;
  const overlapping = useOverlappingShift(shift.id, values.startAt, values.endAt);

  function changeClient(clientId) {
    const client = clients.find(({ id }) => id === clientId);
    setValues(withClient(values, client, settings));
  }

  // Times are picked whole, so their errors need not wait for the field to be left.
  return (
    <Card title={text.timeCard}>
      <ChoiceField
        label={text.client}
        options={clientOptions(clients)}
        value={values.clientId}
        onChange={changeClient}
      />
      <MomentField
        label={text.start}
        {...form.field('startAt')}
        {...(isNew && { onChange: (startAt) => setValues(withStartAndEndDay(values, startAt)) })}
        error={errors.startAt}
      />
      {!isRunning(values) && (
        <>
          <MomentField label={text.end} {...form.field('endAt')} error={errors.endAt} />
          <TextField
            label={text.breakMinutes}
            {...NUMERIC}
            inputMode="numeric"
            {...form.field('breakMinutes')}
          />
          <ValueRow
            testID="paid-hours"
            tone="blue"
            label={text.paidHours}
            detail={pay && text.inHoursAndMinutes(pay.minutes)}
            value={pay ? hoursOf(pay) : strings.common.unknown}
          />
        </>
      )}
      {overlapping && <Notice text={describeOverlap(overlapping)} />}
    </Card>
  );
}
