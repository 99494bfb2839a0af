import { Platform } from 'react-native';

import { nativeBilling } from './nativeBilling';
import { testBilling } from './testBilling';

export const isTestPurchase =
  __DEV__ || Platform.OS === 'web' || process.env.EXPO_PUBLIC_TEST_PURCHASES === '1';

/** Each resolves to "purchased" or "free", and rejects where the store cannot say. */
export const { getProStatus, buyPro, restorePro } = isTestPurchase ? testBilling : nativeBilling;
