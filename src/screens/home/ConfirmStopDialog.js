import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { AppDialog, inPortal } from '../../components/dialogs/AppDialog';
import { isSlip } from '../../domain/shiftTimes';
import { clockMinutesBetween } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/strings';
import { orNotify } from '../../store/noticeSlice';
import { removeShift } from '../../store/shiftActions';

const { home } = strings;

export const ConfirmStopDialog = inPortal(({ shift, stopping }) => {
  const dispatch = useDispatch();
  const activities = useSelector((state) => state.live.activities);
  const minutes = useNow((now) => Math.max(0, clockMinutesBetween(shift.startAt, now)));
  const mayBeSlip = useNow((now) => isSlip(shift, activities, now));
  const close = () => stopping.ask(null);
  const facts = [
    shift.clientName ?? strings.noClient,
    strings.shift.inHoursAndMinutes(minutes),
    strings.figures.inKm(shift.km),
  ];

  function discard() {
    close();
    dispatch(orNotify(removeShift(shift.id)));
  }

  return (
    <AppDialog
      {...home.confirmStop}
      cancel={{ onPress: close }}
      confirm={{ label: home.stop, tone: 'red', onPress: () => stopping.stopAt() }}
    >
      <AppText variant="section" testID="stop-facts">
        {facts.join(' · ')}
      </AppText>
      {mayBeSlip && (
        <ActionButton icon="delete-outline" tone="red" label={home.discard} onPress={discard} />
      )}
    </AppDialog>
  );
});
