import { useState } from 'react';

import { NUMERIC, TextField } from '../../components/form/TextField';
import { isRunning } from '../../domain/shiftTimes';
import { strings } from '../../i18n/strings';

/** `km` is the figure to show, typed or not. */
export function KmField({ form, km, onType }) {
  const [focused, setFocused] = useState(false);
  const field = form.field('km');
  const running = isRunning(form.values);
  // A figure that moves with GPS would spoil what is being typed, so it gives way to a placeholder.
  const givesWay = running && focused && field.value === null;
  return (
    <TextField
      label={strings.shift.km}
      hint={running && field.value !== null ? strings.shift.typedWhileRunning : undefined}
      {...NUMERIC}
      {...field}
      value={givesWay ? '' : km}
      placeholder={givesWay ? km : undefined}
      onChange={onType}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        field.onBlur();
      }}
    />
  );
}
