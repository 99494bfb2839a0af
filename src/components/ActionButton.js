import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius, space } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Unlike Paper's button, its label wraps in large text. `mode` is filled, outlined or text. */
export function ActionButton({
  label,
  icon,
  mode = 'outlined',
  tone = 'blue',
  style,
  textProps,
  ...props
}) {
  const { palette } = useTheme();
  const ink = mode === 'filled' ? 'onAccent' : tone;
  const look = {
    backgroundColor: mode === 'filled' ? palette[tone] : 'transparent',
    borderColor: mode === 'outlined' ? palette.border : 'transparent',
  };
  return (
    <Touchable
      label={label}
      shrinks
      style={[styles.button, look, props.disabled && styles.disabled, style]}
      {...props}
    >
      {icon && <Icon name={icon} tone={ink} size={20} />}
      <AppText variant="strong" tone={ink} centred style={styles.label} {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
