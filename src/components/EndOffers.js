import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MODE_ICONS } from '../constants/icons';
import { space } from '../constants/theme';
import { strings } from '../i18n/strings';
import { AppText } from './AppText';
import { kmOf } from './figures';
import { timesIn } from './format';
import { Icon } from './Icon';
import { Fill } from './Row';
import { Touchable } from './Touchable';

const { ending } = strings;

const ICONS = {
  lastActivity: 'clipboard-check-outline',
  lastSign: 'crosshairs-off',
  oldClock: 'history',
  phoneClock: 'clock-outline',
};

function Offer({ offer, time, onPress }) {
  const { reason, mode, hundredths, leftOutside } = offer;
  const words =
    reason === 'setOff'
      ? ending.setOff(offer, kmOf({ kmHundredths: hundredths }))
      : ending.offers[reason];
  const warning = leftOutside > 0 ? ending.leavesOutside(leftOutside) : undefined;
  const borderColor = useTheme().palette.divider;
  return (
    <Touchable
      testID="end-offer"
      label={`${time} · ${words}`}
      accessibilityHint={warning}
      style={[styles.offer, { borderColor }]}
      onPress={onPress}
    >
      <Icon name={MODE_ICONS[mode] ?? ICONS[reason]} tone="blue" />
      <Fill>
        <AppText variant="strong">{time}</AppText>
        <AppText tone="muted">{words}</AppText>
        {warning && (
          <AppText variant="caption" tone="amber">
            {warning}
          </AppText>
        )}
      </Fill>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** A time that is not on the day of `now` shows its day. */
export function EndOffers({ offers, zone, now, onPick }) {
  return (
    <View>
      {offers.map((offer) => (
        <Offer
          key={offer.at}
          offer={offer}
          time={timesIn(zone).timeFrom(now, offer.at)}
          onPress={() => onPick(offer.at)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
