import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { withWalkingSwitched } from '../../domain/trips/tripChoices';
import { strings } from '../../i18n/strings';
import { TripRow, UntrackedRow } from './TripRow';

const text = strings.trips;

/** A long list begins with this many lines, so that the rest of the form stays near. */
const FIRST_LINES = 6;

/** `onChange` is given a function from the old choices to the new. */
export function TripList({ trips, untracked, startAt, zone, onChange }) {
  const [showsAll, setShowsAll] = useState(false);
  const lines = [...trips, ...untracked].sort((a, b) => a.from - b.from);
  if (lines.length === 0) return null;

  const hidden = showsAll || lines.length <= FIRST_LINES + 2 ? 0 : lines.length - FIRST_LINES;
  const walks = trips.filter(({ mode }) => mode === 'foot');
  const countsWalking = walks.some(({ isOn }) => isOn);

  return (
    <>
      <AppText variant="strong" role="heading" aria-level={3}>
        {text.title}
      </AppText>
      <View>
        {lines
          .slice(0, lines.length - hidden)
          .map((line) =>
            line.cause ? (
              <UntrackedRow key={line.cause + line.from} span={line} {...{ startAt, zone }} />
            ) : (
              <TripRow
                key={line.mode + line.whole.from}
                trip={line}
                {...{ startAt, zone }}
                onChange={onChange}
              />
            ),
          )}
      </View>
      {hidden > 0 && (
        <ActionButton
          mode="text"
          icon="chevron-down"
          label={text.showAll(hidden)}
          onPress={() => setShowsAll(true)}
        />
      )}
      {walks.length > 0 && (
        <ActionButton
          icon="walk"
          label={countsWalking ? text.leaveOutWalking : text.countWalking}
          onPress={() => onChange((choices) => withWalkingSwitched(choices, !countsWalking))}
        />
      )}
    </>
  );
}
