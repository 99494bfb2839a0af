import { ActionButton } from '../../components/ActionButton';
import { PlainDialog } from '../../components/dialogs/AppDialog';
import { withListKm } from '../../domain/kmForm';
import { strings } from '../../i18n/strings';

const text = strings.shift;

/** `onAnswer` gets the form's clean data with the figure that was chosen, or null on Cancel. */
export function WhichKmDialog({ reading: { data, listKm = data.km }, onAnswer }) {
  return (
    <PlainDialog
      title={text.whichKm}
      message={text.bothKm(data.km, listKm)}
      cancel={{ onPress: () => onAnswer(null) }}
    >
      <ActionButton label={text.keepTyped(data.km)} onPress={() => onAnswer(data)} />
      <ActionButton label={text.useList(listKm)} onPress={() => onAnswer(withListKm(data))} />
    </PlainDialog>
  );
}
