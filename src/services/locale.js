// The phone's own language and time zone.
import { languageOf } from '@passada/domain/text';
import { getCalendars, getLocales } from 'expo-localization';

export const phoneLanguage = () => languageOf(getLocales()[0].languageTag);

export const phoneUnits = () =>
  getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric';

export const phoneTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';
