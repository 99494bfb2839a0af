import AsyncStorage from '@react-native-async-storage/async-storage';

import { DATABASE_NAME } from '../constants/build';

// Small facts about this install. They carry the database's name, so the demo has its own.
function flag(name) {
  const key = `${DATABASE_NAME}/${name}`;
  return {
    isSet: async () => (await AsyncStorage.getItem(key)) !== null,
    read: () => AsyncStorage.getItem(key),
    set: (text = 'yes') => AsyncStorage.setItem(key, text),
    clear: () => AsyncStorage.removeItem(key),
  };
}

export const onboarded = flag('onboarded');
export const askedForAlways = flag('askedForAlways');
export const askedToNotify = flag('askedToNotify');
export const testPurchaseMade = flag('testPurchaseMade');
/** A Stop that the log refused, as JSON. */
export const refusedStop = flag('refusedStop');
