// What a health screen's "Source: …" line names, given the readings that it shows.
import { originName } from '@passada/domain/health/origins';

export function sourceLineOf(readings, t) {
  const sources = [...new Set(readings.map((reading) => reading.source))];
  if (!sources.length) return 'noReadings';

  const apps = [...new Set(readings.flatMap(({ origin }) => originName(origin) ?? []))];
  const withApps = { text: `${t('sources.healthStore')} (${apps.join(', ')})` };
  return sources.map((source) => (source === 'healthStore' && apps.length ? withApps : source));
}
