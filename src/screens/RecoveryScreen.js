import { useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { FormDialog } from '../components/dialogs/FormDialog';
import { contentsOf } from '../components/figures';
import { Losses } from '../components/Losses';
import { Notice } from '../components/Notice';
import { Progress } from '../components/Progress';
import { Screen } from '../components/Screen';
import { strings } from '../i18n/strings';
import { examineLog } from '../store/backupActions';
import { openLog } from '../store/logActions';
import { noticeShown } from '../store/noticeSlice';
import { Restore } from './Restore';

const text = strings.recovery;

/** For a log that will not open, or is found to be damaged. There is always a way on. */
export function RecoveryScreen({ reason }) {
  const dispatch = useDispatch();
  const [{ share, plan, hasFailed }, setState] = useState({});
  const isDamaged = reason === 'damaged';

  // A browser's SQLite worker cannot open again once it has failed.
  const retry = () => (Platform.OS === 'web' ? window.location.reload() : dispatch(openLog()));

  function examine() {
    setState({ share: 0 });
    dispatch(examineLog((done) => setState({ share: done }))).then(
      (found) => setState({ plan: found }),
      () => setState({ hasFailed: true }),
    );
  }

  async function keepWhatIsReadable() {
    await plan.repair();
    dispatch(noticeShown(text.repaired(plan.holds.shifts)));
  }

  return (
    <Screen title={strings.appName}>
      <Banner icon="database-alert-outline" {...strings.failures[reason]} />
      <ActionButton
        mode={isDamaged ? 'outlined' : 'filled'}
        label={strings.common.retry}
        onPress={retry}
      />
      {reason !== 'otherTab' && (
        <>
          <ActionButton
            mode={isDamaged ? 'filled' : 'outlined'}
            icon="wrench-outline"
            label={text.repair}
            disabled={share !== undefined}
            onPress={examine}
          />
          {share !== undefined && <Progress share={share} />}
          {hasFailed && <Notice tone="red" text={strings.errors.notChanged} />}
          <Restore>
            {(button) => (
              <ActionButton {...button} disabled={button.disabled || share !== undefined} />
            )}
          </Restore>
        </>
      )}
      {plan && (
        <FormDialog
          {...text.confirm}
          confirm={{ label: text.go }}
          failure={strings.errors.notChanged}
          save={keepWhatIsReadable}
          onClose={() => setState({})}
        >
          {() => (
            <>
              <AppText>{text.keeps(contentsOf(plan.holds))}</AppText>
              <Losses losses={plan.losses} />
            </>
          )}
        </FormDialog>
      )}
    </Screen>
  );
}
