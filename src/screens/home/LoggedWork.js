import { Card } from '../../components/Card';
import { hoursAndKmOf } from '../../components/figures';
import { timesIn } from '../../components/format';
import { LoadFailure } from '../../components/LoadFailure';
import { SettingRow } from '../../components/SettingRow';
import { dayOf } from '../../domain/calendar';
import { payFor } from '../../domain/pay';
import { wallStartOf } from '../../domain/zones';
import { useMoney } from '../../hooks/useMoney';
import { useWeek } from '../../hooks/useWeek';
import { strings } from '../../i18n/strings';
import { WeekCard } from './WeekCard';

/** Shows this week's totals, and today's shifts. */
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
            <SettingRow
              key={shift.id}
              testID="today-shift"
              label={shift.clientName ?? strings.noClient}
              value={`${timesIn(shift.zone).span(shift)} · ${hoursAndKmOf(payFor(shift, roundingMinutes))}`}
              onPress={() => onOpen(shift.id)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
