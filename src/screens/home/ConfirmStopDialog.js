import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { AppDialog, inPortal } from '../../components/dialogs/AppDialog';
import { QuietAction } from '../../components/QuietAction';
import { endsUpToNow } from '../../domain/endOffers';
import { isSlip } from '../../domain/shiftTimes';
import { useNow } from '../../hooks/useNow';
import { useRunningRecord } from '../../hooks/useRunningRecord';
import { strings } from '../../i18n/strings';
import { selectDrafts } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { removeShift } from '../../store/shiftActions';
import { StopFacts } from './StopFacts';

const { home } = strings;

export const ConfirmStopDialog = inPortal(({ shift, stopping }) => {
  const dispatch = useDispatch();
  const record = useRunningRecord(shift);
  const hasDraft = useSelector((state) =>
    selectDrafts(state).some(({ shiftId }) => shiftId === shift.id),
  );
  const mayBeSlip = useNow((now) => !hasDraft && isSlip(shift, record.activities, now));
  const [hasOffers] = useState(() => endsUpToNow(record, Date.now()).length > 0);
  const confirm = { label: home.stop, tone: 'red', onPress: stopping.confirm };
  const close = () => stopping.ask(null);

  function discard() {
    close();
    dispatch(orNotify(removeShift(shift.id)));
  }

  return (
    <AppDialog {...home.confirmStop} cancel={{ onPress: close }} confirm={confirm}>
      <StopFacts record={record} />
      {hasOffers && (
        <QuietAction label={strings.shift.endedEarlier} onPress={() => stopping.ask('earlier')} />
      )}
      {mayBeSlip && (
        <ActionButton icon="delete-outline" tone="red" label={home.discard} onPress={discard} />
      )}
    </AppDialog>
  );
});
