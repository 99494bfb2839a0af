import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { kmIfEndedAt } from '../../domain/endedShift';
import { activitiesAfter } from '../../domain/endOffers';
import { clockMinutesBetween, startOfClockMinute } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/strings';

/** Shows what Stop will save of a running shift's `record`, given `endAt` or else the present. */
export function StopFacts({ record, endAt }) {
  const { shift, activities } = record;
  const now = useNow(startOfClockMinute);
  const { km, listKm } = kmIfEndedAt(record, endAt ?? now, now);
  const leftOutside = endAt ? activitiesAfter(activities, endAt) : 0;
  const facts = [
    shift.clientName ?? strings.noClient,
    strings.shift.inHoursAndMinutes(Math.max(0, clockMinutesBetween(shift.startAt, endAt ?? now))),
    strings.figures.inKm(km),
  ];
  return (
    <>
      <AppText variant="section" testID="stop-facts">
        {facts.join(' · ')}
      </AppText>
      {listKm && <Notice text={strings.shift.bothKm(km, listKm)} />}
      {leftOutside > 0 && <Notice text={strings.activities.someOutside(leftOutside)} />}
    </>
  );
}
