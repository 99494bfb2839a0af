import { useState } from 'react';
import { useSelector } from 'react-redux';

import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { lastUsedClient } from '../../domain/clients';
import { newTrack } from '../../domain/gps/track';
import { newManualShift } from '../../domain/newShift';
import { useShiftRecord } from '../../hooks/useShiftRecord';
import { strings } from '../../i18n/strings';
import { selectClients, selectSettings } from '../../store/logSlice';
import { newId } from '../../utils/newId';
import { ShiftEditor } from './ShiftEditor';

function NewShift({ onBack }) {
  const client = lastUsedClient(useSelector(selectClients));
  const settings = useSelector(selectSettings);
  const [record] = useState(() => {
    const shift = newManualShift({ id: newId(), client, settings, now: Date.now() });
    return { shift, activities: [], track: newTrack(shift) };
  });
  return <ShiftEditor isNew {...{ record, onBack }} />;
}

function StoredShift({ shiftId, onBack }) {
  const query = useShiftRecord(shiftId);
  if (query.data) return <ShiftEditor record={query.data} onBack={onBack} />;
  return (
    <Screen title={strings.shift.title} onBack={onBack}>
      <LoadFailure query={query} />
    </Screen>
  );
}

export function ShiftDetailScreen({ navigation, route }) {
  const shiftId = route.params?.shiftId;
  const Editor = shiftId ? StoredShift : NewShift;
  return <Editor key={shiftId} shiftId={shiftId} onBack={navigation.goBack} />;
}
