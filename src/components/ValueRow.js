import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Fill, Row } from './Row';

export function ValueRow({ label, detail, value, tone, testID }) {
  return (
    <Row accessible testID={testID}>
      <Fill>
        <AppText>{label}</AppText>
        {detail && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </Fill>
      <AppText variant="strong" tone={tone} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '60%', textAlign: 'right' },
});
