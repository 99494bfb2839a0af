import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { hoursAndKmOf } from '../../components/figures';
import { timesIn } from '../../components/format';
import { Icon } from '../../components/Icon';
import { LoadFailure } from '../../components/LoadFailure';
import { Fill } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { dayOf } from '../../domain/calendar';
import { payFor } from '../../domain/pay';
import { wallStartOf } from '../../domain/zones';
import { useMoney } from '../../hooks/useMoney';
import { useWeek } from '../../hooks/useWeek';
import { strings } from '../../i18n/strings';
import { WeekCard } from './WeekCard';

function TodayShift({ shift, roundingMinutes, onOpen }) {
  const name = shift.clientName ?? strings.noClient;
  const detail = `${timesIn(shift.zone).span(shift)} · ${hoursAndKmOf(payFor(shift, roundingMinutes))}`;
  return (
    <Touchable testID="today-shift" style={styles.shift} onPress={() => onOpen(shift.id)}>
      <Icon name="check-circle-outline" tone="green" />
      <Fill>
        <AppText variant="strong">{name}</AppText>
        <AppText tone="muted">{detail}</AppText>
      </Fill>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** This week's totals, and today's shifts. */
export function LoggedWork({ onOpen }) {
  const { query, summary, today, roundingMinutes } = useWeek();
  const money = useMoney();
  if (!summary) return <LoadFailure query={query} />;

  const shifts = summary.completed.filter((shift) => dayOf(wallStartOf(shift)) === today);
  return (
    <>
      <WeekCard {...{ summary, today, money }} />
      {shifts.length > 0 && (
        <Card title={strings.home.today}>
          {shifts.map((shift) => (
            <TodayShift key={shift.id} {...{ shift, roundingMinutes, onOpen }} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shift: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
});
