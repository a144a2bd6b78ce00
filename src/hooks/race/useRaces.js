// Races that have been run, and the official result of one.
import { isRace } from '@passada/domain/plan';
import { FINISHED_SHARE } from '@passada/domain/race/result';
import { raceTitle } from '@passada/domain/race/title';

import { usePlan } from '../plan/usePlan';
import { useServerChange, useServerData } from '../useServer';
import { useText } from '../useText';
import { useToday } from '../useToday';

export const usePastRaces = (options) => useServerData(['races'], '/v1/races', options);

export const useRaceResult = (date) => useServerData(['races', date], `/v1/races/${date}`);

export const useSaveOfficial = (date) =>
  useServerChange((api, official) => api.put(`/v1/races/${date}`, official));

/** The race that a planned session is, with its `title`, or null. */
export function useRaceOf(session) {
  const words = useText();
  const isOfRace = session !== null && isRace(session);
  const plan = usePlan().data;
  const past = usePastRaces({ enabled: isOfRace }).data?.items ?? [];
  const races = [plan?.race, plan?.lastRace, ...past.map(({ race }) => race)];
  const race = isOfRace && races.find((one) => one?.date === session.date);
  return race ? { ...race, title: raceTitle(race, words) } : null;
}

// A warm-up completes the race's session too, until the race itself takes its place.
const isCovered = ({ done, distanceM }) =>
  done !== null && (done.distanceM ?? distanceM) >= FINISHED_SHARE * distanceM;

/** A race is over the day after, or as soon as every leg is covered, uploaded or not. */
export function useIsRaceOver(date) {
  const days = usePlan().data?.week?.days ?? [];
  const legs = days.find((day) => day.date === date)?.sessions.filter(isRace) ?? [];
  return date < useToday() || (legs.length > 0 && legs.every(isCovered));
}
