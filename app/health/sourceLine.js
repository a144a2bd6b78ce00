// What a health screen's "Source: …" line names, given the readings that it shows.
import { originName } from '@passada/domain/health/origins';

export function sourceLineOf(readings, t) {
  const sources = [...new Set(readings.map((reading) => reading.source))];
  if (!sources.length) return 'noReadings';

  // The app behind the store's readings is named when there is only one.
  const fromStore = readings.filter(({ source }) => source === 'healthStore');
  const [app, ...otherApps] = new Set(fromStore.map(({ origin }) => originName(origin)));
  if (!app || otherApps.length) return sources;
  const withApp = { text: `${t('sources.healthStore')} (${app})` };
  return sources.map((source) => (source === 'healthStore' ? withApp : source));
}
