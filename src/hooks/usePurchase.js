import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { strings } from '../i18n/strings';
import { canSellPro, getProPrice, isTestPurchase } from '../services/billing';
import { selectSettings } from '../store/logSlice';
import { noticeShown } from '../store/noticeSlice';
import { purchasePro, restorePurchase } from '../store/proActions';

const { pro } = strings;

/** Buying and restoring Pro, with the wait and what to say when it does not end in Pro. */
export function usePurchase() {
  const dispatch = useDispatch();
  const { isPro } = useSelector(selectSettings);
  const [{ waiting, problem, wasPro }, setState] = useState({ waiting: false, problem: null });

  async function ask(request, free) {
    setState({ waiting: true, problem: null });
    const outcome = await dispatch(request()).catch(() => 'unreachable');
    if (outcome === 'purchased') dispatch(noticeShown(pro.unlocked));
    setState({
      waiting: false,
      problem: { ...pro.problems, free }[outcome] ?? null,
      wasPro: isPro,
    });
  }

  return {
    canSell: canSellPro(),
    isTest: isTestPurchase,
    waiting,
    problem: isPro && !wasPro ? null : problem,
    buy: () => ask(purchasePro, pro.notBought),
    restore: () => ask(restorePurchase, pro.nothingToRestore),
  };
}

/** Null until the store has given one. Its own sheet shows the price in any case. */
export function useProPrice() {
  const [price, setPrice] = useState(null);
  useEffect(() => {
    getProPrice().then(setPrice, () => {});
  }, []);
  return price;
}
