import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { TextDialog } from '../../components/dialogs/FormDialog';
import { PurchaseProgress } from '../../components/PurchaseProgress';
import { Screen } from '../../components/Screen';
import { SettingRow, SwitchRow } from '../../components/SettingRow';
import { readEraseForm } from '../../domain/forms';
import { useLocationPrompts } from '../../hooks/useLocationPrompts';
import { usePurchase } from '../../hooks/usePurchase';
import { strings } from '../../i18n/strings';
import { eraseLog } from '../../store/logActions';
import { selectSettings } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { saveSettings } from '../../store/settingsActions';
import { BackupSettings } from './BackupSettings';
import { TimesheetSettings } from './TimesheetSettings';

const { settings: text, pro } = strings;

export function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { isPro, diagnosticsEnabled } = useSelector(selectSettings);
  const request = usePurchase();
  const prompts = useLocationPrompts();
  const [erasing, setErasing] = useState(false);

  return (
    <Screen title={strings.tabs.Settings}>
      <TimesheetSettings onEditActivities={() => navigation.navigate('QuickActivities')} />
      <BackupSettings />
      <Card title={pro.title}>
        <SettingRow icon="star-outline" label={pro.status} value={isPro ? pro.title : pro.free} />
        {!isPro && (
          <SettingRow
            icon="lock-open-outline"
            label={pro.unlock}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {request.canSell && (
          <SettingRow
            icon="restore"
            label={pro.restore}
            disabled={request.waiting}
            onPress={request.restore}
          />
        )}
        <PurchaseProgress {...request} />
      </Card>
      <Card title={text.privacyCard}>
        <SwitchRow
          icon="chart-box-outline"
          label={text.diagnostics}
          hint={text.diagnosticsHint}
          value={diagnosticsEnabled}
          onChange={(choice) => dispatch(orNotify(saveSettings({ diagnosticsEnabled: choice })))}
        />
        <SettingRow
          icon="map-marker-outline"
          label={text.location}
          {...(prompts.offers('settings')
            ? { onPress: () => prompts.ask('settings') }
            : { hint: text.locationInBrowser })}
        />
        <SettingRow
          icon="shield-account-outline"
          label={text.privacyPolicy}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingRow
          icon="delete-outline"
          tone="red"
          label={text.erase}
          onPress={() => setErasing(true)}
        />
      </Card>
      {erasing && (
        <TextDialog
          title={text.erase}
          message={text.eraseMessage}
          failure={text.eraseFailed}
          confirm={{ label: strings.common.delete, tone: 'red' }}
          field={{ label: text.eraseField, autoCapitalize: 'characters', autoCorrect: false }}
          initialValues={{ word: '' }}
          read={readEraseForm}
          save={() => dispatch(eraseLog())}
          onClose={() => setErasing(false)}
        />
      )}
    </Screen>
  );
}
