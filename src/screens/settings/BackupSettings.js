import { useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { timesIn } from '../../components/format';
import { Losses } from '../../components/Losses';
import { Progress } from '../../components/Progress';
import { SettingRow } from '../../components/SettingRow';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/strings';
import { makeBackup } from '../../store/backupActions';
import { selectSettings } from '../../store/logSlice';
import { Restore } from '../Restore';

const text = strings.backup;

export function BackupSettings() {
  const dispatch = useDispatch();
  const { backedUpAt } = useSelector(selectSettings);
  const zone = useNow((_, here) => here);
  const [asking, setAsking] = useState(null);
  const [share, setShare] = useState(0);
  const [shared, setShared] = useState(null);

  async function save() {
    setShare(0);
    const backup = await dispatch(makeBackup(setShare, asking.toFolder));
    if (!backup) return false;
    const isWhole = Object.values(backup.losses).every((count) => count === 0);
    return asking.toFolder && isWhole ? backup.confirm() : setShared(backup);
  }

  return (
    <Card title={text.card}>
      <SettingRow
        icon="content-save-outline"
        label={text.save}
        value={backedUpAt ? text.lastSaved(timesIn(zone).dayAndTime(backedUpAt)) : text.neverSaved}
        onPress={() => setAsking({})}
      />
      {/* Android's share sheet often has no way to save a file. */}
      {Platform.OS === 'android' && (
        <SettingRow
          icon="folder-outline"
          label={text.toFolder}
          onPress={() => setAsking({ toFolder: true })}
        />
      )}
      <Restore>{(row) => <SettingRow {...row} />}</Restore>
      {asking && (
        <FormDialog
          title={text.save}
          message={text.warning}
          save={save}
          onClose={() => setAsking(null)}
        >
          {(form) => form.isSubmitting && <Progress share={share} />}
        </FormDialog>
      )}
      {shared && (
        <FormDialog
          {...text.wasKept}
          confirm={{ label: text.kept }}
          cancelLabel={text.notKept}
          save={shared.confirm}
          onClose={() => setShared(null)}
        >
          {() => <Losses losses={shared.losses} />}
        </FormDialog>
      )}
    </Card>
  );
}
