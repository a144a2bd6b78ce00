// What can be guided on a day, each as `{ index, sport, zone, isDone, leg }`.
import { legOfRace, legOfSession } from '@passada/domain/guide/legs';
import { isRace } from '@passada/domain/plan';
import { raceTitle } from '@passada/domain/race/title';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';

import { useMe } from '../account/useMe';
import { usePlanDay } from '../plan/usePlanDay';
import { useRace } from '../plan/useRace';
import { useText } from '../useText';

// A race stays on offer all day, since a warm-up jog is enough to complete its session.
function legsOfRace({ race, racePlan }, sessions, { zones, words }) {
  const details = { title: raceTitle(race, words), zones, t: words.t };
  return Array.from({ length: racePlan.stretches.at(-1).leg + 1 }, (_, index) => {
    const leg = legOfRace(racePlan, index, details);
    const isDone = sessions.filter(isRace)[index]?.status === 'done';
    return { index, sport: leg.sport, zone: leg.session.steps[0].zone, isDone, leg };
  });
}

export function useSessionsToDo(date) {
  const words = useText();
  const zones = useMe().data?.zones;
  const sessions = usePlanDay(date).day?.sessions ?? [];
  const goal = useRace().data;
  if (goal?.racePlan && goal.race.date === date)
    return legsOfRace(goal, sessions, { zones, words });

  return sessions.flatMap((session, index) => {
    const { sport, zone, status } = session;
    const isToDo = ENDURANCE_SPORTS.includes(sport) && status === 'planned';
    return isToDo ? [{ index, sport, zone, isDone: false, leg: legOfSession(session) }] : [];
  });
}
