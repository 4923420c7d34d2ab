import { getCalendars } from 'expo-localization';

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** A browser has no clock setting, so its language decides. */
export const deviceClock24 = (): boolean =>
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
