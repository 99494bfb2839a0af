import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { hoursOf, kmOf } from '../../components/figures';
import { formatLongDay, formatWeekday } from '../../components/format';
import { Row } from '../../components/Row';
import { radius, space } from '../../constants/theme';
import { hoursText } from '../../domain/decimals';
import { strings } from '../../i18n/strings';

const { figures, common } = strings;

/** Seven cells share a phone's width, so their text grows only a little. */
const CELL_TEXT = { centred: true, maxFontSizeMultiplier: 1.15 };

function DayCell({ total, isToday }) {
  const { palette } = useTheme();
  const today = { backgroundColor: palette.tint.blue, borderColor: palette.blue };
  const worked = total.shifts > 0;
  return (
    <View
      accessible
      role="group"
      aria-label={common.labelled(formatLongDay(total.day), hoursOf(total))}
      style={[styles.cell, isToday && today]}
    >
      <AppText variant="caption" tone={isToday ? 'blue' : 'muted'} {...CELL_TEXT}>
        {formatWeekday(total.day)}
      </AppText>
      <AppText variant="strong" {...CELL_TEXT}>
        {new Date(total.day).getUTCDate()}
      </AppText>
      <AppText variant="caption" tone={worked ? 'blue' : 'muted'} {...CELL_TEXT}>
        {worked ? hoursText(total.minutes, 1) : common.unknown}
      </AppText>
    </View>
  );
}

export function WeekCard({ summary: { total, byDay }, today, money }) {
  return (
    <Card title={strings.home.thisWeek} testID="week-card">
      <Row wraps style={styles.totals}>
        <Figure variant="section" tone="blue" label={figures.hours} value={hoursOf(total)} />
        <Figure variant="section" tone="amber" label={figures.km} value={kmOf(total)} />
        <Figure
          variant="section"
          tone="green"
          label={figures.earnings}
          value={money.amount(total.cents)}
        />
      </Row>
      <View style={styles.days}>
        {byDay.map((day) => (
          <DayCell key={day.day} total={day} isToday={day.day === today} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { justifyContent: 'space-around' },
  days: { flexDirection: 'row' },
  cell: {
    flex: 1,
    paddingVertical: space.xs,
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
