import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill } from '../Row';
import { Touchable } from '../Touchable';
import { AppDialog, inPortal } from './AppDialog';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

function Choice({ role, label, checked, onPress }) {
  return (
    <Touchable {...{ role, label, onPress }} aria-checked={checked} style={styles.choice}>
      <Icon name={MARKS[role][Number(checked)]} tone={checked ? 'blue' : 'muted'} />
      <Fill>
        <AppText variant="value">{label}</AppText>
      </Fill>
    </Touchable>
  );
}

/** `options` are `{ value, label }`. Choosing one closes the dialog. */
export const ChoiceDialog = inPortal(({ title, message, options, value, onChange, onClose }) => (
  <AppDialog title={title} message={message} cancel={{ onPress: onClose }}>
    <View role="radiogroup" aria-label={title}>
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => {
            onClose();
            if (option.value !== value) onChange(option.value);
          }}
        />
      ))}
    </View>
  </AppDialog>
));

/** An empty `value` stands for all of the options, and shows as `allLabel`. */
export const SubsetDialog = inPortal(({ title, allLabel, options, value, onChange, onClose }) => {
  const toggle = (one) =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);
  return (
    <AppDialog title={title} cancel={{ label: strings.common.done, onPress: onClose }}>
      <View>
        <Choice
          role="checkbox"
          label={allLabel}
          checked={value.length === 0}
          onPress={() => onChange([])}
        />
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            checked={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </AppDialog>
  );
});

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
