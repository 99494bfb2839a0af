import { useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { inKm } from '../../components/figures';
import { NUMERIC, TextField } from '../../components/form/TextField';
import { QuietAction } from '../../components/QuietAction';
import { ValueRow } from '../../components/ValueRow';
import { hasKmEdits, withKmReset, withListKm } from '../../domain/kmForm';
import { isRunning } from '../../domain/shiftTimes';
import { strings } from '../../i18n/strings';
import { KmField } from './KmField';
import { TripList } from './TripList';

const text = strings.shift;

function changeNote({ startAt, endAt }, shift, gpsKm) {
  const isRetimed = startAt !== shift.startAt || endAt !== shift.endAt;
  if (isRunning(shift) || inKm(gpsKm) === inKm(shift.gpsKm)) return undefined;
  return (isRetimed ? text.retimed : text.remeasured)(inKm(shift.gpsKm));
}

export function KilometresCard({ form, shift, offers }) {
  const { values, setValues } = form;
  const { gps, listKm } = form.reading;
  // Each request draws the field anew, which gives it the focus.
  const [requests, setRequests] = useState(0);
  const [hasMissed, setHasMissed] = useState(false);
  if (!hasMissed && (requests > 0 || values.missedKm !== '')) setHasMissed(true);
  const addMissed = () => setRequests(requests + 1);

  return (
    <Card title={strings.figures.km}>
      <TripList
        {...{ gps, offers, setValues }}
        startAt={values.startAt}
        zone={shift.zone}
        onAddMissed={addMissed}
      >
        {!hasMissed && (gps.measured || isRunning(values)) && (
          <QuietAction label={text.addMissed} onPress={addMissed} />
        )}
      </TripList>
      {hasMissed && (
        <TextField
          key={requests}
          label={text.missed}
          hint={text.missedHint}
          autoFocus={requests > 0}
          {...NUMERIC}
          {...form.field('missedKm')}
        />
      )}
      <KmField form={form} />
      {listKm && (
        <ActionButton label={text.useList(listKm)} onPress={() => setValues(withListKm)} />
      )}
      <ValueRow
        testID="gps-km"
        tone={gps.measured ? 'amber' : 'muted'}
        label={text.gpsKm}
        detail={gps.measured ? changeNote(values, shift, gps.gpsKm) : undefined}
        value={gps.measured ? inKm(gps.gpsKm) : text.notMeasured}
      />
      {gps.measured && hasKmEdits(values) && (
        <QuietAction label={text.resetKm} onPress={() => setValues(withKmReset)} />
      )}
    </Card>
  );
}
