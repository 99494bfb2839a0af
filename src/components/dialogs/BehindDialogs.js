import { StyleSheet, View } from 'react-native';

import { useIsDialogOpen } from './openDialogs';

/** Paper hides the page behind a dialog only from iOS's screen reader. This does it for Android's. */
export function BehindDialogs({ children }) {
  const importance = useIsDialogOpen() ? 'no-hide-descendants' : 'auto';
  return (
    <View collapsable={false} importantForAccessibility={importance} style={styles.page}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
