import { Pressable, ScrollView, StyleSheet, Text, useColorScheme } from 'react-native';

import { column, paletteFor, radius, space, TARGET } from '../constants/theme';
import { strings } from '../i18n/strings';

/** Uses no provider, font or icon, since any of them may be what failed. */
export function FailureView({ onRetry }) {
  const palette = paletteFor(useColorScheme());
  const { title, message } = strings.failures.crash;
  return (
    <ScrollView style={{ backgroundColor: palette.page }} contentContainerStyle={styles.page}>
      <Text role="heading" style={[styles.title, { color: palette.text }]}>
        {title}
      </Text>
      <Text style={[styles.text, { color: palette.muted }]}>{message}</Text>
      <Pressable
        role="button"
        onPress={onRetry}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: palette.blue, opacity: pressed ? 0.7 : 1 },
        ]}
      >
        <Text style={[styles.text, { color: palette.onAccent }]}>{strings.common.retry}</Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flexGrow: 1, justifyContent: 'center', padding: space.xl, gap: space.md },
  title: { fontSize: 20, fontWeight: 'bold', textAlign: 'center' },
  text: { fontSize: 16, textAlign: 'center' },
  button: { minHeight: TARGET, justifyContent: 'center', borderRadius: radius.pill },
});
