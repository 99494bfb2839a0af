import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { AppText } from '../components/AppText';
import { PlainDialog } from '../components/dialogs/AppDialog';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { FormDialog } from '../components/dialogs/FormDialog';
import { contentsOf } from '../components/figures';
import { timesIn } from '../components/format';
import { Losses } from '../components/Losses';
import { Notice } from '../components/Notice';
import { Progress } from '../components/Progress';
import { strings } from '../i18n/strings';
import { chooseBackup } from '../store/backupActions';
import { noticeShown } from '../store/noticeSlice';
import { phoneZone } from '../utils/phoneZone';

const text = strings.backup;

function RestoreDialog({ backup, onClose }) {
  const dispatch = useDispatch();
  const { holds, replaces } = backup;
  const savedOn = holds.savedAt && timesIn(phoneZone()).day(holds.savedAt);
  const lost = Object.entries(text.newer).flatMap(([kind, words]) =>
    replaces?.[kind] ? words(replaces[kind]) : [],
  );
  return (
    <FormDialog
      title={text.confirmRestore}
      confirm={{ label: text.replace, tone: 'red' }}
      failure={strings.errors.notChanged}
      save={() => backup.restore().then(() => dispatch(noticeShown(text.restored)))}
      onClose={onClose}
    >
      {() => (
        <>
          {lost.length > 0 && <Notice tone="red" text={text.willLose(lost)} />}
          <AppText>{text.holds(contentsOf(holds), savedOn)}</AppText>
          <Losses losses={backup.losses} />
          {backup.wasRunning && <AppText>{text.wasRunning}</AppText>}
          {!replaces?.isEmpty && (
            <AppText>{replaces ? text.replaces : text.replacesDamaged}</AppText>
          )}
        </>
      )}
    </FormDialog>
  );
}

/** Restores a backup, after asking. `children` gets the props for the control that begins that. */
export function Restore({ children }) {
  const dispatch = useDispatch();
  const [{ reading, share, backup, refusal }, setState] = useState({});
  const close = () => setState({});

  useEffect(() => () => reading?.abort(), [reading]);

  function begin() {
    const own = new AbortController();
    function onProgress(done) {
      if (own.signal.aborted) throw new Error('The reading was cancelled');
      setState({ reading: own, share: done });
    }
    function show(picked) {
      if (own.signal.aborted) return picked?.discard();
      own.signal.onabort = picked?.discard;
      setState(picked ? { reading: own, backup: picked } : {});
    }
    setState({ reading: own });
    dispatch(chooseBackup(onProgress)).then(
      show,
      ({ reason = 'unreadable' }) =>
        own.signal.aborted || setState({ refusal: text.refusals[reason] }),
    );
  }

  return (
    <>
      {children({
        label: text.restore,
        icon: 'backup-restore',
        disabled: Boolean(reading),
        onPress: begin,
      })}
      {share !== undefined && (
        <PlainDialog title={text.reading} holdsInput cancel={{ onPress: close }}>
          <Progress share={share} />
        </PlainDialog>
      )}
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
