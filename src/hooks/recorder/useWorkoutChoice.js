// What Start will record: one of today's sessions or a sport. The choice lives in the route.
import { ENDURANCE_SPORTS, sportsOf } from '@passada/domain/sports';
import { useNavigation, useRoute } from '@react-navigation/native';

import { useMe } from '../account/useMe';
import { usePlanDay } from '../plan/usePlanDay';
import { useToday } from '../useToday';

export function useWorkoutChoice() {
  const { params = {} } = useRoute();
  const { setParams } = useNavigation();
  const today = useToday();
  const [usualSport] = sportsOf(useMe().data?.profile.sport);

  const sessions = (usePlanDay(today).day?.sessions ?? [])
    .map((session, index) => ({ ...session, index }))
    .filter(({ sport, status }) => ENDURANCE_SPORTS.includes(sport) && status === 'planned');
  const isAsked = ({ index }) => params.date === today && index === Number(params.sessionIndex);
  const sport = ENDURANCE_SPORTS.find((one) => one === params.sport);

  return {
    sessions,
    /** A session, or just `{ sport }`. */
    chosen: sessions.find(isAsked) ?? (sport ? { sport } : (sessions[0] ?? { sport: usualSport })),
    choose: (choice) => setParams({ date: today, sessionIndex: choice.index, sport: choice.sport }),
  };
}
