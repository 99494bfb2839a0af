import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { space } from '../constants/theme';
import { payFor } from '../domain/pay';
import { strings } from '../i18n/strings';
import { AppText } from './AppText';
import { hoursAndKmOf } from './figures';
import { timesIn } from './format';
import { QuietAction } from './QuietAction';
import { Touchable } from './Touchable';

const { ending } = strings;

function Offer({ offer: { at, reason, stay, leftOutside }, shift, rounding, kmAt, onPick }) {
  const [pay] = useState(() => payFor({ ...shift, endAt: at, km: kmAt(at) }, rounding));
  const title = `${timesIn(shift.zone).timeFrom(shift.startAt, at)} · ${hoursAndKmOf(pay)}`;
  const words = stay ? ending.after(stay) : ending.offers[reason];
  const warning = leftOutside > 0 ? ending.leavesOutside(leftOutside) : undefined;
  const borderColor = useTheme().palette.divider;
  return (
    <Touchable
      testID="end-offer"
      label={`${title} · ${words}`}
      accessibilityHint={warning}
      style={[styles.offer, { borderColor }]}
      onPress={() => onPick(at)}
    >
      <AppText variant="strong" tone="blue">
        {title}
      </AppText>
      <AppText variant="caption" tone={warning ? 'amber' : 'muted'}>
        {warning ? `${words} · ${warning}` : words}
      </AppText>
    </Touchable>
  );
}

/** Each offer shows the hours that `shift` would be paid under `rounding`, and `kmAt` its end. */
export function EndOffers({ offers, ...shared }) {
  const [showsHalts, setShowsHalts] = useState(false);
  const halts = offers.filter(({ isFolded }) => isFolded);
  const rowOf = (offer) => <Offer key={offer.at} offer={offer} {...shared} />;
  return (
    <View>
      {offers.filter(({ isFolded }) => !isFolded).map(rowOf)}
      {halts.length > 0 && (
        <QuietAction
          isOpen={showsHalts}
          label={strings.trips.stops(halts.length)}
          onPress={() => setShowsHalts(!showsHalts)}
        />
      )}
      {showsHalts && halts.map(rowOf)}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingVertical: space.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
