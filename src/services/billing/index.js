import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { SECOND } from '../../domain/time';
import { withTimeoutOnScreen } from './onScreenTimeout';
import { testBilling } from './testBilling';

const SLOW = 15 * SECOND;
const STATUSES = ['purchased', 'free', 'pending'];

export const isTestPurchase =
  __DEV__ || Platform.OS === 'web' || process.env.EXPO_PUBLIC_TEST_PURCHASES === '1';

// The native module's contract is in docs/building.md.
const billing = () =>
  isTestPurchase ? testBilling : requireOptionalNativeModule('ShiftLogBilling');

export const canSellPro = () => billing() !== null;

/** The store's own text for the price, or null where it or the module gives none. */
export const getProPrice = async () => (await billing()?.getProPrice?.()) ?? null;

/**
 * Calls getProStatus, buyPro or restorePro, and resolves to `onAnswer(status)`. Rejects where the
 * store cannot say, or is slow. An answer that comes after that still goes to `onAnswer`.
 */
export function askBilling(request, onAnswer) {
  async function answer() {
    const status = await billing()[request]();
    if (!STATUSES.includes(status)) throw new Error('Unknown answer from the store');
    return onAnswer(status);
  }
  return withTimeoutOnScreen(answer(), SLOW);
}
