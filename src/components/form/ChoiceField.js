import { useState } from 'react';

import { strings } from '../../i18n/strings';
import { ChoiceDialog } from '../dialogs/ChoiceDialog';
import { FieldNote } from './FieldNote';
import { PickerBox } from './PickerBox';

export function ChoiceField({ label, options, value, onChange, error, hint, attention }) {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? strings.common.unknown;
  return (
    <FieldNote {...{ error, hint, attention }}>
      <PickerBox {...{ label, text, error }} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceDialog
          title={label}
          {...{ options, value, onChange }}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldNote>
  );
}
