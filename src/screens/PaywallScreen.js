import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { CheckList } from '../components/CheckList';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { PurchaseProgress } from '../components/PurchaseProgress';
import { FREE_CLIENTS } from '../domain/freeLimits';
import { usePurchase } from '../hooks/usePurchase';
import { strings } from '../i18n/strings';
import { selectSettings } from '../store/logSlice';

const { pro } = strings;

export function PaywallScreen({ navigation, route }) {
  const { isPro } = useSelector(selectSettings);
  const request = usePurchase();
  const reason = pro.reasons[route.params?.limit ?? 'none'](FREE_CLIENTS);

  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen
      title={pro.title}
      onBack={navigation.goBack}
      footer={
        <>
          <PurchaseProgress {...request} />
          <ActionButton
            mode="filled"
            label={pro.buy}
            disabled={request.waiting}
            onPress={request.buy}
          />
          <ActionButton
            mode="text"
            label={pro.restore}
            disabled={request.waiting}
            onPress={request.restore}
          />
        </>
      }
    >
      <Banner icon="star-outline" title={pro.unlock} message={reason} />
      {request.isTest && <Notice text={pro.testPurchase} />}
      <CheckList items={pro.benefits} />
      <AppText tone="muted" centred>
        {pro.neverLocked}
      </AppText>
    </Screen>
  );
}
