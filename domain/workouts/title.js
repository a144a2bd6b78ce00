// What a workout is called: its sport and the part of the day, where it was done.
import { wallClockAtOffset } from '../calendar.js';
import { capitalise } from '../format/index.js';

const PARTS_OF_DAY = { night: '05:00', morning: '12:00', afternoon: '18:00', evening: '24:00' };

export const startTimeOf = ({ startAt, utcOffsetMin }) =>
  wallClockAtOffset(startAt, utcOffsetMin).time;

export function workoutTitle(workout, t) {
  const part = Object.keys(PARTS_OF_DAY).find((name) => startTimeOf(workout) < PARTS_OF_DAY[name]);
  return capitalise(
    t(`workouts.titles.${part}`, { sport: t(`workouts.sportNouns.${workout.sport}`) }),
  );
}
