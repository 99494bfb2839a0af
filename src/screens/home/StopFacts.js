import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { kmIfEndedAt } from '../../domain/endedShift';
import { activitiesAfter } from '../../domain/endOffers';
import { clockMinutesBetween, startOfClockMinute } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/strings';

/** What Stop will save of a running shift's `record`, given `endAt` or else the present. */
export function StopFacts({ record, endAt }) {
  const { shift, activities } = record;
  const now = useNow(startOfClockMinute);
  const isPicked = endAt !== undefined;
  const leftOutside = isPicked ? activitiesAfter(activities, endAt) : 0;
  const facts = [
    shift.clientName ?? strings.noClient,
    strings.shift.inHoursAndMinutes(Math.max(0, clockMinutesBetween(shift.startAt, endAt ?? now))),
    strings.figures.inKm(isPicked ? kmIfEndedAt(record, endAt, now) : shift.km),
  ];
  return (
    <>
      <AppText variant="section" testID="stop-facts">
        {facts.join(' · ')}
      </AppText>
      {leftOutside > 0 && <Notice text={strings.activities.someOutside(leftOutside)} />}
    </>
  );
}
