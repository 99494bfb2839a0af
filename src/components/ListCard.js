import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row, Share } from './Row';

export function ListCard({ title, value, tone, details, outlined, ...card }) {
  const outline = { borderWidth: 2, borderColor: useTheme().palette.blue };
  return (
    <Card
      label={[title, ...details, value].join(', ')}
      style={[styles.card, outlined && outline]}
      {...card}
    >
      <Row wraps style={styles.heading}>
        <Share least={160}>
          <AppText variant="section">{title}</AppText>
        </Share>
        <AppText variant="section" tone={tone}>
          {value}
        </AppText>
      </Row>
      {details.map((detail) => (
        <AppText key={detail} tone="muted">
          {detail}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: space.sm + space.xs, marginBottom: space.sm },
  heading: { alignItems: 'flex-start', rowGap: 0 },
});
