import { useState } from 'react';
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
  const [isAsking, setAsking] = useState(false);
  const [share, setShare] = useState(0);
  const [shared, setShared] = useState(null);

  async function save() {
    setShare(0);
    setShared(await dispatch(makeBackup(setShare)));
  }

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
          save={save}
          onClose={() => setAsking(false)}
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
