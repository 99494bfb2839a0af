import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { inKm, kmOf } from '../../components/figures';
import { timesIn } from '../../components/format';
import { Icon } from '../../components/Icon';
import { memoByValue } from '../../components/memoByValue';
import { Touchable } from '../../components/Touchable';
import { MODE_ICONS } from '../../constants/icons';
import { space } from '../../constants/theme';
import { hundredthsText } from '../../domain/decimals';
import { NOTABLE_M } from '../../domain/meter';
import { strings } from '../../i18n/strings';
import { ListLine, Ruled } from './ListLine';

const text = strings.trips;

function timesOf({ from, to }, startAt, zone) {
  const { timeFrom } = timesIn(zone);
  const start = timeFrom(startAt, from);
  return to === Infinity ? strings.home.since(start) : `${start}–${timeFrom(from, to)}`;
}

function figureOf({ hundredths, claimed, isOn }) {
  const all = kmOf({ kmHundredths: hundredths });
  return isOn && claimed < hundredths ? text.partOf(hundredthsText(claimed), all) : all;
}

const captionOf = ({ doubt, straightMetres }) =>
  text.doubts[doubt] ??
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

/** A trip, under the stay before it. One with parts opens to show them. */
export const TripRow = memoByValue(function TripRow({ trip, ...shared }) {
  const [isOpen, setOpen] = useState(false);
  const { mode, parts, stay } = trip;
  const stops = parts.slice(1).filter((part) => part.stay).length;
  return (
    <>
      {stay && (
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
        {parts.length > 1 && (
          <View style={styles.parts}>
            <Touchable
              aria-expanded={isOpen}
              testID="open-parts"
              style={styles.opener}
              onPress={() => setOpen(!isOpen)}
            >
              <AppText tone="blue" style={styles.shrinks}>
                {stops > 0 ? text.stops(stops) : text.parts(parts.length)}
              </AppText>
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="blue" size={20} />
            </Touchable>
            {isOpen &&
              parts.map((part, i) => (
                <Fragment key={part.whole.from}>
                  {i > 0 && part.stay && <Stay stay={part.stay} />}
                  <Travel testID="part" line={part} label={text.part(i + 1)} {...shared} />
                </Fragment>
              ))}
          </View>
        )}
      </Ruled>
    </>
  );
});

export function UntrackedRow({ span, startAt, zone }) {
  return (
    <Ruled>
      <ListLine
        testID="untracked"
        icon="crosshairs-off"
        title={timesOf(span, startAt, zone)}
        label={text.untracked}
        caption={text.causes[span.cause]}
      />
    </Ruled>
  );
}

const styles = StyleSheet.create({
  stay: { paddingVertical: space.xs },
  parts: { paddingLeft: space.xl + space.xs },
  opener: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: -space.sm },
  shrinks: { flexShrink: 1 },
});
