import { useDeferredValue, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ShiftButton } from './ShiftButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { activeClients, lastUsedClient } from '../../domain/clients';
import { useStopping } from '../../hooks/useStopping';
import { strings } from '../../i18n/strings';
import { selectLiveShift } from '../../store/liveSlice';
import { selectClients } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { start } from '../../store/shiftActions';
import { formatTime } from '../../utils/format';
import { ClientPicker } from './ClientPicker';
import { GpsNotice } from './GpsNotice';
import { QuickActivities } from './QuickActivities';
import { RunningCard } from './RunningCard';
import { StopDialogs } from './StopDialogs';
import { ThisWeek } from './ThisWeek';
import { TodayCard } from './TodayCard';

export function HomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const shift = useSelector(selectLiveShift);
  const clients = activeClients(useSelector(selectClients));
  // Undefined until the worker picks, and null for "No client".
  const [pickedId, setPickedId] = useState();
  const openShift = (shiftId) => navigation.navigate('ShiftDetail', { shiftId });
  const stopping = useStopping(shift, openShift);

  // The grid is most of the drawing, so Start shows the running shift without waiting for it.
  const showsGrid = useDeferredValue(shift !== null);

  const picked = clients.find(({ id }) => id === pickedId);
  const client = pickedId === null ? null : (picked ?? lastUsedClient(clients));

  async function startShift() {
    if (await dispatch(orNotify(start(client), strings.home.notStarted))) setPickedId(undefined);
  }

  return (
    <Screen>
      {shift ? (
        <RunningCard shift={shift} onEdit={() => openShift(shift.id)} />
      ) : (
        <>
          <TodayCard />
          <ClientPicker
            {...{ clients, client }}
            onPick={setPickedId}
            onAdd={() => navigation.navigate('ClientEdit')}
          />
        </>
      )}
      <ShiftButton
        state={shift ? (stopping.busy ? 'stopping' : 'running') : 'idle'}
        onPress={shift ? stopping.begin : startShift}
      />
      {shift ? (
        <>
          {stopping.unsavedEnd && (
            <Notice tone="red" text={strings.home.notStopped(formatTime(stopping.unsavedEnd))} />
          )}
          <GpsNotice shift={shift} />
          {showsGrid && <QuickActivities startAt={shift.startAt} />}
          <StopDialogs shift={shift} stopping={stopping} />
        </>
      ) : (
        <ThisWeek />
      )}
    </Screen>
  );
}
