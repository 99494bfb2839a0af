import { Platform, StyleSheet, View } from 'react-native';

import { useIsDialogOpen } from './openDialogs';

/**
 * Hides the page from a phone's screen reader, which Paper does not. A browser has `aria-modal`.
 */
export function BehindDialogs({ children }) {
  const isHidden = useIsDialogOpen() && Platform.OS !== 'web';
  return (
    <View collapsable={false} aria-hidden={isHidden} style={styles.page}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
