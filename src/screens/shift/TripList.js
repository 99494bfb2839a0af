import { Big } from 'big.js';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { inKm } from '../../components/figures';
import { kmText } from '../../domain/decimals';
import { dayLines, firstLines } from '../../domain/trips/dayLines';
import { claimedKmOf } from '../../domain/trips/tripsWithin';
import { strings } from '../../i18n/strings';
import { ListLine, Ruled } from './ListLine';
import { TripRow, UntrackedRow } from './TripRow';

const text = strings.trips;

/** What lies between the trips that are on and the figure `km`, so that the list adds up. */
function Difference({ km, chosenKm, isTyped }) {
  const amount = Big(km).minus(kmText(chosenKm));
  if (amount.eq(0)) return null;
  const kind = amount.gt(0) ? 'added' : 'takenOff';
  return (
    <Ruled>
      <ListLine
        isOn
        testID="difference"
        icon={isTyped ? 'pencil-outline' : 'history'}
        title={text.differences[isTyped ? kind : 'earlierMeter']}
        figure={`${amount.gt(0) ? '+' : '−'}${inKm(amount.abs())}`}
      />
    </Ruled>
  );
}

/** `km` is undefined while what is typed cannot be read. */
export function TripList({ gps, km, isTyped, startAt, zone, onSwitch, onSwitchWalking }) {
  const [showsAll, setShowsAll] = useState(false);
  // A line that showed because it was off must not vanish under the thumb that switches it on.
  const [switched, setSwitched] = useState([]);
  const switchLine = useCallback(
    (line) => {
      setSwitched((others) => [...others, line]);
      onSwitch(line);
    },
    [onSwitch],
  );
  const lines = dayLines(gps, startAt);
  if (lines.length === 0) return null;

  const shown = showsAll ? lines : firstLines(lines, switched);
  const walks = gps.trips.filter(({ mode }) => mode === 'foot');
  const countsWalking = walks.some(({ isOn }) => isOn);

  return (
    <>
      {gps.trips.length > 0 && <AppText tone="muted">{text.purpose}</AppText>}
      <View>
        {shown.map((line) =>
          line.cause ? (
            <UntrackedRow key={line.cause + line.from} span={line} {...{ startAt, zone }} />
          ) : (
            <TripRow
              key={line.mode + line.whole.from}
              trip={line}
              {...{ startAt, zone }}
              onSwitch={switchLine}
            />
          ),
        )}
        {shown.length < lines.length && (
          <ActionButton
            mode="text"
            icon="chevron-down"
            label={text.showAll(
              lines.length - shown.length,
              inKm(claimedKmOf(lines.filter((line) => !shown.includes(line)))),
            )}
            onPress={() => setShowsAll(true)}
          />
        )}
        {km !== undefined && <Difference {...{ km, isTyped }} chosenKm={gps.chosenKm} />}
      </View>
      {walks.length > 0 && (
        <ActionButton
          icon="walk"
          label={countsWalking ? text.leaveOutWalking : text.countWalking}
          onPress={() => onSwitchWalking(!countsWalking, walks)}
        />
      )}
    </>
  );
}
