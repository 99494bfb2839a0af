import { Platform, StyleSheet, Text, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';

import { typeScale } from '../constants/theme';

/** `variant` names a step of the type scale, and `tone` a colour of the palette. */
export function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const color = useTheme().palette[tone];
  return <Text style={[styles[variant], centred && styles.centred, { color }, style]} {...props} />;
}

/** How much taller large text makes a capped line. Android caps only the letters. */
export function useLineScale(cap) {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'android' ? fontScale : Math.min(fontScale, cap);
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });
