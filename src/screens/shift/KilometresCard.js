import { useCallback } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { inKm } from '../../components/figures';
import { Notice } from '../../components/Notice';
import { ValueRow } from '../../components/ValueRow';
import { kmSum, kmText } from '../../domain/decimals';
import { kmSinceTyped, typedKmOf, withKmReset, withTypedKm } from '../../domain/kmCorrections';
import { isFarFromGps } from '../../domain/shiftKm';
import { isRunning } from '../../domain/shiftTimes';
import { withSwitched, withWalkingSwitched } from '../../domain/trips/tripChoices';
import { useReadShiftTime } from '../../hooks/useShiftTime';
import { strings } from '../../i18n/strings';
import { KmField } from './KmField';
import { TripList } from './TripList';

const text = strings.shift;

const isSwitched = ({ mode, claimed, hundredths }) =>
  claimed !== (mode === 'unconfirmed' ? 0 : hundredths);

function changeNote({ startAt, endAt }, shift, gpsKm) {
  const isRetimed = startAt !== shift.startAt || endAt !== shift.endAt;
  if (isRunning(shift) || inKm(gpsKm) === inKm(shift.gpsKm)) return undefined;
  return (isRetimed ? text.retimed : text.remeasured)(inKm(shift.gpsKm));
}

/** `correct(change)` applies a change of switches to the form's values. */
export function KilometresCard({ form, shift, track, correct }) {
  const readShiftTime = useReadShiftTime();
  const { values, setValues } = form;
  const { gps, km } = form.reading;
  const type = (figure) => setValues(withTypedKm(values, figure, readShiftTime()));
  const switchLine = useCallback(
    (line) => correct((now) => ({ ...now, tripChoices: withSwitched(now.tripChoices, line) })),
    [correct],
  );
  const switchWalking = (isOn, walks) =>
    correct((now) => ({
      ...now,
      tripChoices: withWalkingSwitched(now.tripChoices, isOn, walks),
      leavesOutWalking: !isOn,
    }));
  const isTyped = values.km !== null;
  const typed = typedKmOf(values);
  const isSettled = typed !== undefined && !isRunning(values);
  const since = isSettled ? kmSinceTyped(values, gps, track) : 0;
  const hasSince = kmText(since) !== kmText(0);
  const isReset = !isTyped && km === kmText(gps.gpsKm) && !gps.trips.some(isSwitched);

  return (
    <Card title={strings.figures.km}>
      <TripList
        {...{ gps, isTyped }}
        km={isTyped ? typed : km}
        startAt={values.startAt}
        zone={shift.zone}
        onSwitch={switchLine}
        onSwitchWalking={switchWalking}
      />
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
      {gps.measured && !isReset && (
        <ActionButton
          mode="text"
          icon="restore"
          label={text.resetKm}
          onPress={() => setValues(withKmReset(values))}
        />
      )}
    </Card>
  );
}
