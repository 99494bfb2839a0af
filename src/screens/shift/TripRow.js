import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { timesIn } from '../../components/format';
import { Icon } from '../../components/Icon';
import { memoByValue } from '../../components/memoByValue';
import { Fill } from '../../components/Row';
import { DrawnSwitch } from '../../components/SettingRow';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { withTripSwitched } from '../../domain/trips/tripChoices';
import { strings } from '../../i18n/strings';

const text = strings.trips;

const ICONS = { vehicle: 'car-outline', foot: 'walk', unconfirmed: 'help-circle-outline' };

/** A shorter straight line is not worth a word. */
const NOTABLE_M = 200;

const roughKm = (metres) => strings.figures.inKm((metres / 1000).toFixed(1));

function timesOf({ from, to }, startAt, zone) {
  const { timeFrom } = timesIn(zone);
  const start = timeFrom(startAt, from);
  return to === Infinity ? strings.home.since(start) : `${start}–${timeFrom(from, to)}`;
}

function Line({ icon, isOn, times, caption, trailing, children, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  const borderColor = useTheme().palette.divider;
  return (
    <Frame style={[styles.line, { borderColor }]} {...props}>
      <Icon name={icon} tone={isOn ? 'blue' : 'muted'} />
      <Fill>
        <AppText variant="strong" tone={isOn ? 'text' : 'muted'}>
          {times}
        </AppText>
        <View style={styles.facts}>{children}</View>
        {caption && (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        )}
      </Fill>
      {trailing}
    </Frame>
  );
}

function Trip({ trip, startAt, zone, onChange }) {
  const { mode, metres, straightMetres, reason, isOn } = trip;
  const times = timesOf(trip, startAt, zone);
  const straight = straightMetres >= NOTABLE_M ? text.straight(roughKm(straightMetres)) : undefined;
  const caption = text.reasons[reason] ?? straight;
  return (
    <Line
      testID="trip"
      role="switch"
      aria-checked={isOn}
      label={[times, text.modes[mode], roughKm(metres)].join(' · ')}
      accessibilityHint={caption}
      icon={ICONS[mode]}
      {...{ isOn, times, caption }}
      trailing={<DrawnSwitch value={isOn} />}
      onPress={() => onChange((choices) => withTripSwitched(choices, trip, !isOn))}
    >
      <AppText tone="muted">{`${text.modes[mode]} · `}</AppText>
      <AppText variant="strong" tone={isOn ? 'amber' : 'muted'}>
        {roughKm(metres)}
      </AppText>
    </Line>
  );
}

export const TripRow = memoByValue(Trip);

export function UntrackedRow({ span, startAt, zone }) {
  return (
    <Line
      testID="untracked"
      accessible
      icon="crosshairs-off"
      times={timesOf(span, startAt, zone)}
      caption={text.causes[span.cause]}
    >
      <AppText tone="muted">{text.untracked}</AppText>
    </Line>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
