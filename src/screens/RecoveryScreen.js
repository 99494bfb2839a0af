import { useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { Banner } from '../components/Banner';
import { FormDialog } from '../components/dialogs/FormDialog';
import { Screen } from '../components/Screen';
import { strings } from '../i18n/strings';
import { repair } from '../store/backupActions';
import { openLog } from '../store/logActions';
import { noticeShown } from '../store/noticeSlice';
import { Restore } from './Restore';

const text = strings.recovery;

/** For a log that will not open, or is found to be damaged. There is always a way on. */
export function RecoveryScreen({ reason }) {
  const dispatch = useDispatch();
  const [isAsking, setAsking] = useState(false);
  const isDamaged = reason === 'damaged';

  // A browser's SQLite worker cannot open again once it has failed.
  const retry = () => (Platform.OS === 'web' ? window.location.reload() : dispatch(openLog()));

  async function keepWhatIsReadable() {
    const { shifts } = await dispatch(repair());
    dispatch(noticeShown(text.repaired(shifts)));
  }

  return (
    <Screen title={strings.appName}>
      <Banner icon="database-alert-outline" {...strings.failures[reason]} />
      <ActionButton
        mode={isDamaged ? 'outlined' : 'filled'}
        label={strings.common.retry}
        onPress={retry}
      />
      {(isDamaged || reason === 'unreadable') && (
        <>
          <ActionButton
            mode={isDamaged ? 'filled' : 'outlined'}
            icon="wrench-outline"
            label={text.repair}
            onPress={() => setAsking(true)}
          />
          <Restore>{(button) => <ActionButton {...button} />}</Restore>
        </>
      )}
      {isAsking && (
        <FormDialog
          {...text.confirm}
          confirm={{ label: text.go }}
          failure={text.notRepaired}
          save={keepWhatIsReadable}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
