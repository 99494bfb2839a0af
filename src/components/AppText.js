import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { typeScale } from '../constants/theme';

/** `variant` names a step of the type scale, and `tone` a colour of the palette. */
export function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const color = useTheme().palette[tone];
  return <Text style={[styles[variant], centred && styles.centred, { color }, style]} {...props} />;
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });
