import { SECOND } from '../domain/time';
import { buyPro, getProStatus, restorePro } from '../services/billing';
import { logEvent } from '../services/diagnostics';
import { withTimeout } from '../utils/async';
import { saveSettings } from './settingsActions';

const BILLING_TIMEOUT = 15 * SECOND;

/**
 * Resolves to whether Pro is owned. A failure keeps the last known status, and an answer that
 * comes after the timeout is still saved: a worker can spend longer in the store's own sheet.
 */
const askBilling = (request) => (dispatch, getState) => {
  const saved = request().then(async (status) => {
    if (status !== 'purchased' && status !== 'free') throw new Error('Unknown store answer');
    const isPro = status === 'purchased';
    if (isPro && !getState().log.settings.isPro) logEvent('pro_unlocked');
    await dispatch(saveSettings({ isPro, proCheckedAt: Date.now() }));
    return isPro;
  });
  return withTimeout(saved, BILLING_TIMEOUT);
};

export const checkPro = () => askBilling(getProStatus);
export const purchasePro = () => askBilling(buyPro);
export const restorePurchase = () => askBilling(restorePro);
