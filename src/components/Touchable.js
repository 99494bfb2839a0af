import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TARGET } from '../constants/theme';
import { shielded } from './TapShield';

/**
 * Everything that can be tapped: big enough for a thumb, visibly pressed, and safe from a double tap
 * unless it `repeats`.
 */
export function Touchable({ style, label, role = 'button', shrinks, repeats, onPress, ...props }) {
  const moves = !useTheme().reducedMotion && shrinks;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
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
  pressed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.95 }] },
});
