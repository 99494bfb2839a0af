import { strings } from '../../i18n/strings';
import { ChoiceDialog } from '../dialogs/ChoiceDialog';
import { FieldNote } from './FieldNote';
import { PickerBox } from './PickerBox';

export function ChoiceField({ label, error, hint, attention, ...choice }) {
  return (
    <FieldNote {...{ error, hint, attention }}>
      <ChoiceDialog title={label} {...choice}>
        {(onPress, chosen) => (
          <PickerBox
            {...{ label, error, onPress }}
            text={chosen?.label ?? strings.common.unknown}
          />
        )}
      </ChoiceDialog>
    </FieldNote>
  );
}
