// What Start will record: one of today's sessions or a sport. The choice lives in the route.
import { ENDURANCE_SPORTS, sportsOf } from '@passada/domain/sports';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useMe } from '../account/useMe';
import { useToday } from '../useToday';
import { useSessionsToDo } from './useSessionsToDo';

export function useWorkoutChoice() {
  const { params = {} } = useRoute();
  const { setParams } = useNavigation();
  const today = useToday();
  const [usualSport] = sportsOf(useMe().data?.profile.sport);
  // Never remembered: left on by mistake, it would cost an outdoor workout its route.
  const [indoors, setIndoors] = useState({});

  const sessions = useSessionsToDo(today);
  const isAsked = ({ index }) => params.date === today && index === Number(params.sessionIndex);
  const sport = ENDURANCE_SPORTS.find((one) => one === params.sport);
  const usual = sessions.find(({ isDone }) => !isDone) ?? { sport: usualSport };
  const chosen = sessions.find(isAsked) ?? (sport ? { sport } : usual);
  // A day's endurance sessions follow one another: a ride and its run, or a duathlon.
  const legs = chosen.leg
    ? sessions.slice(sessions.indexOf(chosen)).map(({ leg }) => leg)
    : [chosen];

  return {
    sessions,
    /** A session, or just `{ sport }`. */
    chosen,
    legs: legs.map((leg) => ({ ...leg, isIndoor: !leg.isRace && Boolean(indoors[leg.sport]) })),
    choose: (choice) => setParams({ date: today, sessionIndex: choice.index, sport: choice.sport }),
    setIndoors: (ofSport, isOn) => setIndoors({ ...indoors, [ofSport]: isOn }),
  };
}
