import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatLongDay, formatTime } from '../../components/format';
import { cappedText } from '../../constants/theme';
import { startOfClockMinute } from '../../domain/time';
import { wallOf } from '../../domain/zones';
import { useNow } from '../../hooks/useNow';

export function TodayCard() {
  const minute = useNow((now, zone) => startOfClockMinute(wallOf(now, zone)));
  return (
    <Card style={styles.card}>
      <AppText variant="value" role="heading" aria-level={1} {...cappedText}>
        {formatLongDay(minute)}
      </AppText>
      <AppText variant="figure" tone="blue" {...cappedText}>
        {formatTime(minute)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
