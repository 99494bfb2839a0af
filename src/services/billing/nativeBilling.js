import { requireOptionalNativeModule } from 'expo';

// The module's contract is in docs/building.md. A build without it cannot reach the store.
async function call(method) {
  const billing = requireOptionalNativeModule('ShiftLogBilling');
  if (!billing) throw new Error('This build has no store module');
  return billing[method]();
}

export const nativeBilling = {
  getProStatus: () => call('getProStatus'),
  buyPro: () => call('buyPro'),
  restorePro: () => call('restorePro'),
};
