import { withDb } from '../db/connection';
import { updateSettings } from '../db/settings';
import { askBilling } from '../services/billing';
import { logEvent } from '../services/diagnostics';
import { selectSettings } from './logSlice';
import { saveSettings } from './settingsActions';

let purchasesSeen = 0;

/** Saves the store's answer, and resolves to it, or to "unsaved" for a purchase that was not. */
const askAndSave = (request) => (dispatch, getState) => {
  const purchasesBefore = purchasesSeen;
  return askBilling(request, async (status) => {
    const isPro = status === 'purchased';
    // An answer to a question that was asked before a purchase knows nothing of it.
    if (!isPro && (status === 'pending' || purchasesSeen > purchasesBefore)) return status;
    if (isPro) purchasesSeen += 1;
    const proCheckedAt = Date.now();
    if (isPro === selectSettings(getState()).isPro) {
      await withDb((db) => updateSettings(db, { proCheckedAt })).catch(() => {});
      return status;
    }
    try {
      await dispatch(saveSettings({ isPro, proCheckedAt }));
    } catch {
      return isPro ? 'unsaved' : status;
    }
    if (isPro) logEvent('pro_unlocked');
    return status;
  });
};

export const checkPro = () => askAndSave('getProStatus');
export const purchasePro = () => askAndSave('buyPro');
export const restorePurchase = () => askAndSave('restorePro');
