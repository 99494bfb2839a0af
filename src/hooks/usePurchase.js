import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { strings } from '../i18n/strings';
import { isTestPurchase } from '../services/billing';
import { noticeShown } from '../store/noticeSlice';
import { purchasePro, restorePurchase } from '../store/proActions';

const { pro } = strings;

/** Buying and restoring Pro, with the wait and what to say when it does not end in Pro. */
export function usePurchase() {
  const dispatch = useDispatch();
  const [{ waiting, problem }, setState] = useState({ waiting: false, problem: null });

  async function ask(request, ifFree) {
    setState({ waiting: true, problem: null });
    try {
      const isPro = await dispatch(request());
      if (isPro) dispatch(noticeShown(pro.unlocked));
      setState({ waiting: false, problem: isPro ? null : ifFree });
    } catch {
      setState({ waiting: false, problem: pro.unreachable });
    }
  }

  return {
    isTest: isTestPurchase,
    waiting,
    problem,
    buy: () => ask(purchasePro, pro.notBought),
    restore: () => ask(restorePurchase, pro.nothingToRestore),
  };
}
