import { useState } from 'react';
import { useSelector } from 'react-redux';

import { LoadFailure } from '../../components/LoadFailure';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { lastUsedClient } from '../../domain/clients';
import { newShiftDraftName } from '../../domain/drafts';
import { newManualShift } from '../../domain/newShift';
import { newTrack } from '../../domain/tracking/track';
import { useStoredDraft } from '../../hooks/useDraft';
import { useShiftRecord } from '../../hooks/useShiftRecord';
import { strings } from '../../i18n/strings';
import { selectClients, selectSettings } from '../../store/logSlice';
import { newId } from '../../utils/newId';
import { phoneZone } from '../../utils/phoneZone';
import { ShiftEditor } from './ShiftEditor';

/** `clientId` is undefined for the last client used, and null for none. */
function NewShift({ clientId, draftName = newShiftDraftName(clientId), onBack }) {
  const draft = useStoredDraft(draftName);
  const clients = useSelector(selectClients);
  const client =
    clientId === undefined ? lastUsedClient(clients) : clients.find(({ id }) => id === clientId);
  const settings = useSelector(selectSettings);
  const [record] = useState(() => {
    const shift = newManualShift({
      id: newId(),
      client,
      settings,
      now: Date.now(),
      zone: draft?.changes.zone ?? phoneZone(),
    });
    return { shift, activities: [], track: newTrack(shift) };
  });
  return <ShiftEditor isNew {...{ record, draftName, onBack }} />;
}

function StoredShift({ shiftId, onBack }) {
  const query = useShiftRecord(shiftId);
  const [isEditing, setEditing] = useState(false);
  if (query.data?.shift && !isEditing) setEditing(true);
  if (isEditing) return <ShiftEditor record={query.data} draftName={shiftId} onBack={onBack} />;
  if (!query.data && !query.failed) return null;
  return (
    <Screen title={strings.shift.title} onBack={onBack}>
      <LoadFailure query={query} />
      {query.data && <Notice tone="blue" text={strings.shift.gone} />}
    </Screen>
  );
}

export function ShiftDetailScreen({ navigation, route }) {
  const { shiftId, clientId, draftName } = route.params ?? {};
  const Editor = shiftId ? StoredShift : NewShift;
  return <Editor key={shiftId} {...{ shiftId, clientId, draftName }} onBack={navigation.goBack} />;
}
