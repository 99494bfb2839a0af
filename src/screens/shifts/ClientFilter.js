import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { ChoiceDialog } from '../../components/dialogs/ChoiceDialog';
import { clientOptions } from '../../components/options';
import { space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { selectClients } from '../../store/logSlice';

const ALL = { value: undefined, label: strings.allClients };

/** `value` is undefined for all clients, and null for shifts without one. */
export function ClientFilter(choice) {
  const options = [ALL, ...clientOptions(useSelector(selectClients))];
  return (
    <ChoiceDialog title={strings.shifts.filter} options={options} {...choice}>
      {(open, chosen) => (
        <ActionButton
          icon="filter-variant"
          label={chosen.label}
          mode={chosen === ALL ? 'outlined' : 'filled'}
          style={styles.chip}
          onPress={open}
        />
      )}
    </ChoiceDialog>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: space.sm },
});
