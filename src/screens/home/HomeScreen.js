import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { activeClients, lastUsedClient } from '../../domain/clients';
import { NOTE_DRAFT } from '../../domain/drafts';
import { useStoredDraft } from '../../hooks/useDraft';
import { useStopping } from '../../hooks/useStopping';
import { strings } from '../../i18n/strings';
import { selectLiveShift } from '../../store/liveSlice';
import { selectClients } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { start } from '../../store/shiftActions';
import { ClientPicker } from './ClientPicker';
import { HomeNotices } from './HomeNotices';
import { LoggedWork } from './LoggedWork';
import { NoteDialog } from './NoteDialog';
import { QuickActivities } from './QuickActivities';
import { RunningCard } from './RunningCard';
import { ShiftButton } from './ShiftButton';
import { StopDialogs } from './StopDialogs';
import { TodayCard } from './TodayCard';

const { home } = strings;

export function HomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const shift = useSelector(selectLiveShift);
  const clients = activeClients(useSelector(selectClients));
  const unsavedNote = useStoredDraft(NOTE_DRAFT);
  // Undefined until the worker picks, and null for "No client".
  const [pickedId, setPickedId] = useState();
  const [noting, setNoting] = useState(
    unsavedNote && { shiftId: unsavedNote.shiftId, activity: unsavedNote.changes },
  );
  // The running card is as tall as the cards it replaces, so that Stop is where Start was.
  const [idleHeight, setIdleHeight] = useState();
  const openShift = (shiftId) => navigation.navigate('ShiftDetail', { shiftId });
  // A worker who went on to something else during the wait is left to it.
  const stopping = useStopping(shift, (id) => navigation.isFocused() && !noting && openShift(id));

  // The grid is most of the drawing, so Start shows the running shift without waiting for it.
  const showsGrid = useDeferredValue(shift !== null);

  const picked = clients.find(({ id }) => id === pickedId);
  const client = pickedId === null ? null : (picked ?? lastUsedClient(clients));

  async function startShift() {
    if (await dispatch(orNotify(start(client), home.notStarted))) setPickedId(undefined);
  }

  return (
    <Screen>
      {shift ? (
        <RunningCard shift={shift} minHeight={idleHeight} onEdit={() => openShift(shift.id)} />
      ) : (
        <View
          style={{ gap: space.md }}
          onLayout={({ nativeEvent }) => setIdleHeight(nativeEvent.layout.height)}
        >
          <TodayCard />
          <ClientPicker
            {...{ clients, client }}
            onPick={setPickedId}
            onAdd={() => navigation.navigate('ClientEdit')}
          />
        </View>
      )}
      <ShiftButton
        state={shift ? (stopping.busy ? 'stopping' : 'running') : 'idle'}
        onPress={shift ? stopping.begin : startShift}
      />
      <HomeNotices
        {...{ shift, stopping }}
        onOpenDraft={({ shiftId, name }) =>
          navigation.navigate('ShiftDetail', { shiftId, draftName: name })
        }
      />
      {shift ? (
        <>
          {showsGrid && (
            <QuickActivities
              shiftId={shift.id}
              startAt={shift.startAt}
              zone={shift.zone}
              onNote={setNoting}
            />
          )}
          <StopDialogs shift={shift} stopping={stopping} />
        </>
      ) : (
        <LoggedWork onOpen={openShift} />
      )}
      {noting && <NoteDialog {...noting} onClose={() => setNoting(null)} />}
    </Screen>
  );
}
