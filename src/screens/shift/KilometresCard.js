import { kmText } from '../../domain/decimals';
import { withKmReset, withTypedKm } from '../../domain/shiftForm';
import { strings } from '../../i18n/strings';
import { formatTimeFrom } from '../../utils/format';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { NUMERIC, TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ValueRow } from '../../components/ValueRow';

const text = strings.shift;
const inKm = (km) => strings.figures.inKm(kmText(km));

/** `gps` is the measurement for the form's times, and `savedGpsKm` the one for the saved times. */
export function KilometresCard({ form, gps, savedGpsKm }) {
  const { values, setValues } = form;
  const timeOf = (time) => formatTimeFrom(values.startAt, time);
  const retimed = inKm(gps.km) !== inKm(savedGpsKm);
  return (
    <Card title={strings.figures.km}>
      <TextField
        label={text.km}
        {...NUMERIC}
        {...form.field('km')}
        value={values.km ?? kmText(gps.km)}
        onChange={(km) => setValues(withTypedKm(values, km, gps.km))}
      />
      <ValueRow
        testID="gps-km"
        tone={gps.measured ? 'amber' : 'muted'}
        label={text.gpsKm}
        detail={retimed ? text.retimed(inKm(savedGpsKm)) : undefined}
        value={gps.measured ? inKm(gps.km) : text.notMeasured}
      />
      {gps.gaps.map(({ from, to }) => (
        <Notice key={from} text={text.gap(timeOf(from), timeOf(to))} />
      ))}
      {gps.measured && (
        <ActionButton
          icon="restore"
          label={text.resetKm}
          disabled={values.km === null}
          onPress={() => setValues(withKmReset(values))}
        />
      )}
    </Card>
  );
}
