import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { needsPro } from '../domain/freeLimits';
import { useToday } from './useNow';

/**
 * Returns `allowed(limit, subject)`. Where a free limit stands in the way it opens the paywall, and
 * resolves when that closes, so the blocked action can go on after a purchase.
 */
export function useProGate() {
  const navigation = useNavigation();
  const store = useStore();
  const today = useToday();

  return async (limit, subject) => {
    const blocked = () => needsPro(store.getState().log, limit, subject, today);
    if (!blocked()) return true;
    await new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => resolve(unsubscribe()));
      navigation.navigate('Paywall', { limit });
    });
    return !blocked();
  };
}
