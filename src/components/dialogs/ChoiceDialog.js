import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '../../i18n/strings';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill } from '../Row';
import { Touchable } from '../Touchable';
import { PlainDialog } from './AppDialog';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

const Choices = ({ role, options, checked, onPress }) =>
  options.map((option) => {
    const isOn = checked.includes(option);
    return (
      <Touchable
        key={String(option.value)}
        isRow
        role={role}
        label={option.label}
        aria-checked={isOn}
        onPress={() => onPress(option)}
      >
        <Icon name={MARKS[role][Number(isOn)]} tone={isOn ? 'blue' : 'muted'} />
        <Fill>
          <AppText variant="value">{option.label}</AppText>
        </Fill>
      </Touchable>
    );
  });

/** `options` are `{ value, label }`. `children(open, chosen)` draws the control that opens them. */
export function ChoiceDialog({ title, message, options, value, onChange, children }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  function choose(option) {
    setOpen(false);
    if (option !== chosen) onChange(option.value);
  }
  return (
    <>
      {children(() => setOpen(true), chosen)}
      {isOpen && (
        <PlainDialog {...{ title, message }} cancel={{ onPress: () => setOpen(false) }}>
          <View role="radiogroup" aria-label={title}>
            <Choices role="radio" options={options} checked={[chosen]} onPress={choose} />
          </View>
        </PlainDialog>
      )}
    </>
  );
}

/** An empty `value` stands for all of the options, and shows as `allLabel`. */
export function SubsetDialog({ title, allLabel, options, value, onChange, onClose }) {
  const all = { label: allLabel };
  const checked = value.length > 0 ? options.filter((one) => value.includes(one.value)) : [all];
  const toggled = (one) =>
    value.includes(one) ? value.filter((other) => other !== one) : [...value, one];
  const onPress = (option) => onChange(option === all ? [] : toggled(option.value));
  return (
    <PlainDialog title={title} cancel={{ label: strings.common.done, onPress: onClose }}>
      <View>
        <Choices role="checkbox" options={[all, ...options]} {...{ checked, onPress }} />
      </View>
    </PlainDialog>
  );
}
