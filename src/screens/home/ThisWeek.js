import { WeekCard } from './WeekCard';
import { LoadFailure } from '../../components/LoadFailure';
import { useMoney } from '../../hooks/useMoney';
import { useWeek } from '../../hooks/useWeek';

export function ThisWeek() {
  const { query, summary, today } = useWeek();
  const money = useMoney();
  return summary ? <WeekCard {...{ summary, today, money }} /> : <LoadFailure query={query} />;
}
