import { getCalendars } from 'expo-localization';

/** The zone that the phone is in now. */
export const phoneZone = () => getCalendars()[0].timeZone ?? 'UTC';
