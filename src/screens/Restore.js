import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { AppText } from '../components/AppText';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { FormDialog } from '../components/dialogs/FormDialog';
import { timesIn } from '../components/format';
import { strings } from '../i18n/strings';
import { chooseBackup } from '../store/backupActions';
import { noticeShown } from '../store/noticeSlice';
import { phoneZone } from '../utils/phoneZone';

const text = strings.backup;

function describe({ shifts, clients, lastAt, zone }) {
  return text.contents(shifts, clients, lastAt === null ? null : timesIn(zone).day(lastAt));
}

function RestoreDialog({ backup, onClose }) {
  const dispatch = useDispatch();
  const { holds, replaces } = backup;
  const savedOn = holds.savedAt && timesIn(phoneZone()).day(holds.savedAt);
  return (
    <FormDialog
      title={text.confirmRestore}
      confirm={{ label: text.replace, tone: 'red' }}
      failure={text.notRestored}
      save={() => backup.restore().then(() => dispatch(noticeShown(text.restored)))}
      onClose={onClose}
    >
      {() => (
        <>
          <AppText>{text.holds(describe(holds), savedOn)}</AppText>
          <AppText>{replaces ? text.replaces(describe(replaces)) : text.replacesDamaged}</AppText>
        </>
      )}
    </FormDialog>
  );
}

/** Restores a backup, after asking. `children` gets the props for the control that begins that. */
export function Restore({ children }) {
  const dispatch = useDispatch();
  const [{ isPicking, backup, refusal }, setState] = useState({});
  const close = () => setState({});

  useEffect(() => (backup ? () => void backup.discard() : undefined), [backup]);

  function begin() {
    setState({ isPicking: true });
    dispatch(chooseBackup()).then(
      (picked) => setState({ backup: picked }),
      (error) => setState({ refusal: text.refusals[error.reason ?? 'unreadable'] }),
    );
  }

  return (
    <>
      {children({
        label: text.restore,
        icon: 'backup-restore',
        disabled: isPicking,
        onPress: begin,
      })}
      {backup && <RestoreDialog backup={backup} onClose={close} />}
      {refusal && (
        <ConfirmDialog
          title={text.refused}
          message={refusal}
          cancelLabel={strings.common.close}
          onClose={close}
        />
      )}
    </>
  );
}
