import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

export function ValueRow({ label, detail, value, tone, testID }) {
  return (
    <Row wraps accessible testID={testID}>
      <View style={styles.name}>
        <AppText>{label}</AppText>
        {detail && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant="strong" tone={tone} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  value: { flexGrow: 1, alignSelf: 'center', textAlign: 'right' },
});
