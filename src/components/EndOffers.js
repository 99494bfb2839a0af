import { strings } from '../i18n/strings';
import { ActionButton } from './ActionButton';
import { timesIn } from './format';

/** A time that is not on the day of `now` shows its day. */
export function EndOffers({ offers, zone, now, onPick }) {
  return offers.map(({ at, reason }) => (
    <ActionButton
      key={at}
      label={strings.ending.offers[reason](timesIn(zone).timeFrom(now, at))}
      onPress={() => onPick(at)}
    />
  ));
}
