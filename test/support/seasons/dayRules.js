// The rules of the plan in force on a day, restated apart from the planner.
import { enduranceIn, holding, isAllEasy, isHard, minutesIn, mondayOf } from './facts.js';

export const NO_TRAINING_WHILE_ABSENT = 'no training during an approved absence';

const isRace = ({ kind }) => kind === 'race';
const restingOn = (absences, today) =>
  absences.filter(({ from, to }) => from <= today && to >= today);
const outline = ({ sessions }) =>
  JSON.stringify(sessions.map(({ sport, steps }) => [sport, steps]));

export const IN_FORCE = {
  'there is always a plan': ({ week }) => week.days.length === 7,
  'a day is what was last approved or shown': ({ promised, day }) =>
    !promised.has(day.date) ||
    promised.get(day.date) === day ||
    outline(promised.get(day.date)) === outline(day),
  [NO_TRAINING_WHILE_ABSENT]: ({ absences, today, day }) =>
    restingOn(absences, today).every(
      ({ kind }) => !minutesIn([day]) || (kind === 'pain' && day.reason.code === 'painless'),
    ),
  'three easy days follow illness and pain': ({ absences, today, day }) =>
    !absences.some(({ to, easyDays }) => today > to && today <= to + easyDays) || isAllEasy([day]),
  'at most two hard days, and none follows another': ({ week, day, yesterday }) =>
    holding(week.days, isHard).length <= 2 &&
    holding([day, yesterday ?? { sessions: [] }], isHard).length < 2,
  'the race is on its day': (context) => {
    const { absences, today, day } = context;
    const isCalledOff = restingOn(absences, today).some(({ kind }) => kind !== 'away');
    return (
      isCalledOff || !context.races.some((race) => race.day === today) || day.sessions.some(isRace)
    );
  },
  'a removed race leaves the plan': ({ races, today, day }) =>
    !day.sessions.some(isRace) || races.some((race) => race.day === today),
  'the eve of a race and the two days after it rest': (context) =>
    !context.races.some(({ day }) => [-1, 1, 2].includes(context.today - day)) ||
    !minutesIn([context.day]),
  'no hard day from two days before a race to a week after it': (context) =>
    !context.races.some(({ day }) => context.today >= day - 2 && context.today <= day + 7) ||
    !context.day.sessions.some(isHard),
  'a repeated race week is tapered': (context) => {
    const { week, today } = context;
    const race = context.races.find(
      ({ day, setOn }) =>
        day - mondayOf(today) >= 5 && day - mondayOf(today) <= 6 && setOn < mondayOf(today),
    );
    if (!race || !week.isRepeated || race.distanceM <= 6000) return true;
    return (
      minutesIn(week.days) <=
      0.6 * minutesIn(week.repeats ?? week.days) + 20 * enduranceIn(week.days).length
    );
  },
};
