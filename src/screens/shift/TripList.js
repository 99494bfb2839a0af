import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { inKm } from '../../components/figures';
import { QuietAction } from '../../components/QuietAction';
import { Row } from '../../components/Row';
import { space } from '../../constants/theme';
import { offerBeforeOffParts } from '../../domain/endOffers';
import { sumOf } from '../../domain/lists';
import { withTimes } from '../../domain/shiftForm';
import { overlaps } from '../../domain/time';
import { dayLines, firstLines, isWalkLeftOut } from '../../domain/trips/dayLines';
import { withSwitched, withWalkingSwitched } from '../../domain/trips/tripChoices';
import { strings } from '../../i18n/strings';
import { TripRow, UntrackedRow } from './TripRow';

const text = strings.trips;

const kmOfAll = (lines) => inKm(sumOf(lines, 'hundredths') / 100);

/** `setValues` is the form's. `children` are further actions for the row under the list. */
export function TripList({ gps, offers, startAt, zone, setValues, onAddMissed, children }) {
  const [showsAll, setShowsAll] = useState(false);
  const [showsWalks, setShowsWalks] = useState(false);
  // A line must not vanish under the thumb that has just switched it.
  const [switched, setSwitched] = useState([]);
  const wasJustSwitched = (line) => switched.some((one) => overlaps(one, line));
  const onSwitch = useCallback(
    (line) => {
      setSwitched((others) => [...others, line]);
      setValues((form) => ({ ...form, tripChoices: withSwitched(form.tripChoices, line) }));
    },
    [setValues],
  );
  const onEnd = useCallback(
    (endAt) => setValues((form) => withTimes(form, { endAt }, zone)),
    [setValues, zone],
  );

  const walks = gps.trips.filter(({ mode }) => mode === 'foot');
  const leftOut = walks.filter(isWalkLeftOut);
  const countsWalking = leftOut.length < walks.length;
  function switchWalking() {
    setSwitched(switched.filter(({ mode }) => mode !== 'foot'));
    setValues((form) => ({
      ...form,
      tripChoices: withWalkingSwitched(form.tripChoices, !countsWalking, walks),
      leavesOutWalking: countsWalking,
    }));
  }

  const isFolded = (trip) => !showsWalks && isWalkLeftOut(trip) && !wasJustSwitched(trip);
  const lines = dayLines(gps, startAt, isFolded);
  const shown = showsAll ? lines : firstLines(lines, wasJustSwitched);
  const more = lines.filter((line) => !shown.includes(line));
  const lastTrip = lines.findLast((line) => line.parts);
  if (lines.length + walks.length === 0) return children;

  return (
    <View>
      {gps.trips.length > 0 && (
        <AppText tone="muted" style={styles.purpose}>
          {text.purpose}
        </AppText>
      )}
      {shown.map((line) =>
        line.cause ? (
          <UntrackedRow key={line.cause + line.from} {...{ line, startAt, zone, onAddMissed }} />
        ) : (
          <TripRow
            key={line.mode + line.whole.from}
            trip={line}
            endAt={line === lastTrip ? offerBeforeOffParts(offers, line)?.at : undefined}
            {...{ startAt, zone, onSwitch, onEnd }}
          />
        ),
      )}
      <Row wraps style={styles.actions}>
        {more.length > 0 && (
          <QuietAction
            isOpen={false}
            label={text.showAll(more.length, kmOfAll(more))}
            onPress={() => setShowsAll(true)}
          />
        )}
        {leftOut.length > 0 && (
          <QuietAction
            isOpen={showsWalks}
            label={text.walksLeftOut(leftOut.length, kmOfAll(leftOut))}
            onPress={() => setShowsWalks(!showsWalks)}
          />
        )}
        {walks.length > 0 && (
          <QuietAction
            label={countsWalking ? text.leaveOutWalking : text.countWalking}
            onPress={switchWalking}
          />
        )}
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingBottom: space.sm },
  actions: { columnGap: space.lg, rowGap: 0 },
});
