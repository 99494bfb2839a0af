import { useState } from 'react';

import { NUMERIC, TextField } from '../../components/form/TextField';
import { withTypedKm } from '../../domain/kmForm';
import { isRunning } from '../../domain/shiftTimes';
import { strings } from '../../i18n/strings';

export function KmField({ form }) {
  const { km } = form.reading;
  const [focused, setFocused] = useState(false);
  const field = form.field('km');
  const running = isRunning(form.values);
  // A figure that moves with GPS would spoil what is being typed, so it gives way to a placeholder.
  const givesWay = running && focused && field.value === null;
  return (
    <TextField
      label={strings.shift.km}
      {...NUMERIC}
      {...field}
      value={givesWay ? '' : km}
      placeholder={givesWay ? km : undefined}
      onChange={(typed) => form.setValues(withTypedKm(form.values, typed))}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    />
  );
}
