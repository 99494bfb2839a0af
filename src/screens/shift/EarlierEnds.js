import { useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { PlainDialog } from '../../components/dialogs/AppDialog';
import { EndOffers } from '../../components/EndOffers';
import { endOffers } from '../../domain/endOffers';
import { MINUTE } from '../../domain/time';
import { strings } from '../../i18n/strings';

/** An end that is hardly earlier is not worth offering. */
const EARLIER = 2 * MINUTE;

export function EarlierEnds({ values, trips, zone, onPick }) {
  const [open, setOpen] = useState(false);
  const { activities, startAt, endAt } = values;
  const offers = endOffers(values, { trips, activities, until: endAt - EARLIER });
  if (offers.length === 0) return null;

  function pick(at) {
    setOpen(false);
    onPick(at);
  }

  return (
    <>
      <ActionButton
        mode="text"
        icon="history"
        label={strings.shift.endedEarlier}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PlainDialog title={strings.ending.title} cancel={{ onPress: () => setOpen(false) }}>
          <EndOffers {...{ offers, zone }} now={startAt} onPick={pick} />
        </PlainDialog>
      )}
    </>
  );
}
