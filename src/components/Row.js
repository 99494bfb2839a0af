import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../constants/theme';

export function Row({ wraps, style, ...props }) {
  return <View style={[styles.row, wraps && styles.wraps, style]} {...props} />;
}

/** The part of a row that takes the width that is left. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

/** Shares a wrapping row equally, and drops to its own line when narrower than `least`. */
export function Share({ least = 120, style, ...props }) {
  const flexBasis = least * Math.max(1, useWindowDimensions().fontScale);
  return <View style={[styles.share, { flexBasis }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wraps: { flexWrap: 'wrap', alignItems: 'stretch' },
  fill: { flex: 1, minWidth: 0 },
  // Yoga ignores the basis of a lone child that can also shrink, so its row would never wrap.
  share: { flexGrow: 1, maxWidth: '100%', gap: space.sm },
});
