import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { timesIn } from '../../components/format';
import { SettingRow } from '../../components/SettingRow';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/strings';
import { saveBackup } from '../../store/backupActions';
import { selectSettings } from '../../store/logSlice';
import { Restore } from '../Restore';

const text = strings.backup;

export function BackupSettings() {
  const dispatch = useDispatch();
  const { backedUpAt } = useSelector(selectSettings);
  const zone = useNow((_, here) => here);
  const [isAsking, setAsking] = useState(false);
  return (
    <Card title={text.card}>
      <SettingRow
        icon="content-save-outline"
        label={text.save}
        value={backedUpAt ? text.lastSaved(timesIn(zone).dayAndTime(backedUpAt)) : text.neverSaved}
        onPress={() => setAsking(true)}
      />
      <Restore>{(row) => <SettingRow {...row} />}</Restore>
      {isAsking && (
        <FormDialog
          title={text.save}
          message={text.warning}
          failure={text.notSaved}
          save={() => dispatch(saveBackup())}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
