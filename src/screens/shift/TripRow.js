import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { inKm, kmOf } from '../../components/figures';
import { timesIn } from '../../components/format';
import { memoByValue } from '../../components/memoByValue';
import { QuietAction } from '../../components/QuietAction';
import { MODE_ICONS } from '../../constants/icons';
import { space } from '../../constants/theme';
import { hundredthsText } from '../../domain/decimals';
import { NOTABLE_M } from '../../domain/meter';
import { clockMinutesBetween } from '../../domain/time';
import { strings } from '../../i18n/strings';
import { ListLine, Ruled } from './ListLine';

const text = strings.trips;

function timesOf({ from, to }, startAt, zone) {
  const { timeFrom } = timesIn(zone);
  const start = timeFrom(startAt, from);
  if (to === Infinity) return strings.home.since(start);
  return clockMinutesBetween(from, to) > 0 ? `${start}–${timeFrom(from, to)}` : start;
}

function figureOf({ hundredths, claimed, isOn }) {
  const all = kmOf({ kmHundredths: hundredths });
  return isOn && claimed < hundredths ? text.partOf(hundredthsText(claimed), all) : all;
}

const captionOf = ({ caveat, straightMetres }) =>
  text.caveats[caveat] ??
  (straightMetres >= NOTABLE_M ? text.straight(inKm(straightMetres / 1000)) : undefined);

function Travel({ line, startAt, zone, onSwitch, ...props }) {
  return (
    <ListLine
      title={timesOf(line, startAt, zone)}
      figure={figureOf(line)}
      caption={captionOf(line)}
      isOn={line.isOn}
      onPress={() => onSwitch(line)}
      {...props}
    />
  );
}

function Stay({ stay, style }) {
  return (
    <AppText variant="caption" tone="muted" testID="stay" style={[styles.stay, style]}>
      {text.stay(stay)}
    </AppText>
  );
}

/** Shows a trip under the stay before it. `endAt` is an end for the shift that its row offers. */
export const TripRow = memoByValue(function TripRow({ trip, endAt, onEnd, ...shared }) {
  const [isOpen, setOpen] = useState(false);
  const { mode, parts, stay } = trip;
  const stops = mode === 'foot' ? 0 : parts.slice(1).filter((part) => part.stay.minutes > 0).length;
  // A walk's pauses matter to nobody, so it opens only where its parts are switched differently.
  const opens = mode !== 'foot' || isOpen || parts.some(({ isOn }) => isOn !== trip.isOn);
  return (
    <>
      {stay?.minutes > 0 && (
        <Ruled>
          <Stay stay={stay} style={styles.parts} />
        </Ruled>
      )}
      <Ruled>
        <Travel
          testID="trip"
          line={trip}
          icon={MODE_ICONS[mode]}
          label={text.modes[mode]}
          {...shared}
        />
        <View style={styles.parts}>
          {opens && parts.length > 1 && (
            <QuietAction
              testID="open-parts"
              isOpen={isOpen}
              label={stops > 0 ? text.stops(stops) : text.parts(parts.length)}
              onPress={() => setOpen(!isOpen)}
            />
          )}
          {isOpen &&
            parts.length > 1 &&
            parts.map((part, i) => (
              <Fragment key={part.whole.from}>
                {i > 0 && part.stay.minutes > 0 && <Stay stay={part.stay} />}
                <Travel testID="part" line={part} label={text.part(i + 1)} {...shared} />
              </Fragment>
            ))}
          {endAt && (
            <QuietAction
              label={text.endAt(timesIn(shared.zone).timeFrom(shared.startAt, endAt))}
              onPress={() => onEnd(endAt)}
            />
          )}
        </View>
      </Ruled>
    </>
  );
});

export function UntrackedRow({ line, startAt, zone, onAddMissed }) {
  return (
    <Ruled>
      <ListLine
        testID="untracked"
        icon="crosshairs-off"
        title={timesOf(line, startAt, zone)}
        label={text.untracked}
        caption={text.causes[line.cause]}
        action={strings.shift.addMissed}
        onPress={onAddMissed}
      />
    </Ruled>
  );
}

const styles = StyleSheet.create({
  stay: { paddingVertical: space.xs },
  parts: { paddingLeft: space.xl + space.xs },
});
