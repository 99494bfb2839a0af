import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { space, TARGET } from '../constants/theme';
import { shielded } from './TapShield';

/**
 * Everything that can be tapped is big enough for a thumb, visibly pressed, and safe from a double
 * tap unless it `repeats`.
 */
export function Touchable({
  style,
  label,
  role = 'button',
  isRow,
  shrinks,
  repeats,
  onPress,
  ...props
}) {
  const moves = !useTheme().reducedMotion && shrinks;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        isRow && styles.row,
        style,
        pressed && styles.pressed,
        pressed && moves && styles.shrunk,
      ]}
      onPress={repeats ? onPress : shielded(onPress)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  pressed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.95 }] },
});
