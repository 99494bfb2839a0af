import { useCallback } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { inKm } from '../../components/figures';
import { Notice } from '../../components/Notice';
import { ValueRow } from '../../components/ValueRow';
import { kmSum, kmText } from '../../domain/decimals';
import { typedKmOf, withKmReset, withTripChoices, withTypedKm } from '../../domain/shiftForm';
import { isFarFromGps } from '../../domain/shiftKm';
import { isRunning } from '../../domain/shiftTimes';
import { useReadShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { KmField } from './KmField';
import { TripList } from './TripList';

const text = strings.shift;

function changeNote({ startAt, endAt }, shift, gpsKm) {
  const isRetimed = startAt !== shift.startAt || endAt !== shift.endAt;
  if (isRunning(shift) || inKm(gpsKm) === inKm(shift.gpsKm)) return undefined;
  return (isRetimed ? text.retimed : text.remeasured)(inKm(shift.gpsKm));
}

/** `gps` is the measurement for the form's times and switches, and `km` the figure to be saved. */
export function KilometresCard({ form, gps, km, shift }) {
  const readShiftTime = useReadShiftTime();
  const { values, setValues } = form;
  const type = (figure) => setValues(withTypedKm(values, figure, readShiftTime()));
  const changeChoices = useCallback(
    (change) => setValues((now) => withTripChoices(now, change(now.tripChoices))),
    [setValues],
  );
  const typed = typedKmOf(values);
  const isSettled = typed !== undefined && !isRunning(values);
  const since = isSettled && values.kmTypedAt !== null ? gps.kmSince(values.kmTypedAt) : 0;
  const hasSince = kmText(since) !== kmText(0);
  const isReset = values.km === null && values.tripChoices.length === 0 && km === kmText(gps.gpsKm);

  return (
    <Card title={strings.figures.km}>
      <KmField {...{ form, km }} onType={type} />
      {hasSince && (
        <ActionButton
          mode="filled"
          icon="plus"
          label={text.addSince(inKm(since))}
          onPress={() => type(kmSum(typed, since))}
        />
      )}
      {isSettled && !hasSince && isFarFromGps(Number(typed), gps) && (
        <Notice text={text.farFromGps(inKm(gps.gpsKm))} />
      )}
      <ValueRow
        testID="gps-km"
        tone={gps.measured ? 'amber' : 'muted'}
        label={text.gpsKm}
        detail={gps.measured ? changeNote(values, shift, gps.gpsKm) : undefined}
        value={gps.measured ? inKm(gps.gpsKm) : text.notMeasured}
      />
      {gps.measured && (
        <ActionButton
          icon="restore"
          label={text.resetKm}
          disabled={isReset}
          onPress={() => setValues(withKmReset(values))}
        />
      )}
      <TripList
        trips={gps.trips}
        untracked={gps.untracked}
        startAt={values.startAt}
        zone={shift.zone}
        onChange={changeChoices}
      />
    </Card>
  );
}
