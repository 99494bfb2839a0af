import { useState } from 'react';

import { PlainDialog } from '../../components/dialogs/AppDialog';
import { EndOffers } from '../../components/EndOffers';
import { QuietAction } from '../../components/QuietAction';
import { strings } from '../../i18n/strings';

export function EarlierEnds({ offers, onPick, ...figures }) {
  const [open, setOpen] = useState(false);
  if (offers.length === 0) return null;

  function pick(at) {
    setOpen(false);
    onPick(at);
  }

  return (
    <>
      <QuietAction label={strings.shift.endedEarlier} onPress={() => setOpen(true)} />
      {open && (
        <PlainDialog title={strings.ending.title} cancel={{ onPress: () => setOpen(false) }}>
          <EndOffers offers={offers} {...figures} onPick={pick} />
        </PlainDialog>
      )}
    </>
  );
}
