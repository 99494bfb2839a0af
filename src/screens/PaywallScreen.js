import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { CheckList } from '../components/CheckList';
import { Notice } from '../components/Notice';
import { PurchaseProgress } from '../components/PurchaseProgress';
import { Screen } from '../components/Screen';
import { FREE_CLIENTS } from '../domain/freeLimits';
import { useProPrice, usePurchase } from '../hooks/usePurchase';
import { strings } from '../i18n/strings';
import { selectSettings } from '../store/logSlice';

const { pro } = strings;

export function PaywallScreen({ navigation, route }) {
  const { isPro } = useSelector(selectSettings);
  const request = usePurchase();
  const price = useProPrice();
  const reason = pro.reasons[route.params?.limit ?? 'none'](FREE_CLIENTS);

  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen
      title={pro.title}
      onBack={navigation.goBack}
      footer={
        request.canSell && (
          <>
            <PurchaseProgress {...request} />
            <ActionButton
              mode="filled"
              label={price ? pro.buyFor(price) : pro.buy}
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
        )
      }
    >
      <Banner icon="star-outline" title={pro.unlock} message={reason} />
      {request.isTest && <Notice text={pro.testPurchase} />}
      {!request.canSell && <Notice text={pro.cannotSell} />}
      <CheckList items={pro.benefits} />
      <AppText tone="muted" centred>
        {pro.neverLocked}
      </AppText>
    </Screen>
  );
}
