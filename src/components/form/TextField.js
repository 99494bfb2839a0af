import { memo, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MOST_NOTES } from '../../domain/limits';
import { strings } from '../../i18n/strings';
import { AppText } from '../AppText';
import { FieldNote } from './FieldNote';
import { useFieldLook } from './useFieldLook';

/** A paste this long is refused as it comes, since merely drawing it would freeze the form. */
const FLOOD = 2 * MOST_NOTES;

/** On iOS `autoFocus` ignores `selectTextOnFocus`, and a call to `focus` honours it. */
const FOCUS_ON_MOUNT =
  Platform.OS === 'ios' ? { ref: (input) => input?.focus() } : { autoFocus: true };

export const TextField = memo(function TextField({
  label,
  error: fault,
  hint,
  warningOf,
  attention,
  onChange,
  onFocus,
  onBlur,
  autoFocus,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const [isFlooded, setFlooded] = useState(false);
  const error = isFlooded ? strings.errors.flooded(MOST_NOTES) : fault;
  const warning = warningOf?.(input.value);
  const { palette } = useTheme();
  const { box, labelProps } = useFieldLook({ error, focused });

  function change(text) {
    const isTooMuch = text.length > Math.max(FLOOD, input.value.length);
    setFlooded(isTooMuch);
    if (!isTooMuch) onChange(text);
  }

  return (
    <FieldNote {...{ error, warning, hint, attention, focused }} testID={`field ${label}`}>
      <View>
        <TextInput
          {...(autoFocus && FOCUS_ON_MOUNT)}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? warning ?? hint}
          autoComplete="off"
          placeholderTextColor={palette.muted}
          style={[box, input.multiline && styles.multiline]}
          onChangeText={change}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...input}
        />
        <View aria-hidden style={styles.overlay}>
          <AppText {...labelProps}>{label}</AppText>
        </View>
      </View>
    </FieldNote>
  );
});

/** Props for a field that takes a number, which is usually replaced rather than amended. */
export const NUMERIC = { inputMode: 'decimal', selectTextOnFocus: true };

const styles = StyleSheet.create({
  // A browser's field must be told to grow as a phone's does, or its text scrolls under the label.
  multiline: {
    minHeight: 104,
    textAlignVertical: 'top',
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
