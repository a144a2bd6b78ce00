// The judge's own arithmetic. It shares no code with the planner, and counts days as numbers.

export const total = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const dayNumber = (date) => Date.parse(date) / 86_400_000;

export const dateOf = (day) => new Date(day * 86_400_000).toISOString().slice(0, 10);

export const mondayOf = (day) => day - ((day + 3) % 7);

const secondsWhere = (steps, test) => total(steps, (step) => (test(step) ? step.durationS : 0));

export const isHard = ({ type, steps }) =>
  ['tempo', 'interval'].includes(type) ||
  secondsWhere(steps, ({ kind }) => kind === 'racePace') >= 1200;

export const holding = (days, test) => days.filter(({ sessions }) => sessions.some(test));

/** A week's sessions that count towards its limits: no strength and no race. */
export const enduranceIn = (days, sport) =>
  days
    .flatMap(({ sessions }) => sessions)
    .filter(
      (one) => one.sport !== 'strength' && one.kind !== 'race' && (!sport || one.sport === sport),
    );

export const minutesIn = (days, sport) => total(enduranceIn(days, sport), (one) => one.durationMin);

export const loadIn = (days) => total(enduranceIn(days), (one) => one.load);

export const longestIn = (days, sport) =>
  Math.max(0, ...enduranceIn(days, sport).map((one) => one.durationMin));

export const hardMinutesIn = (days) =>
  total(enduranceIn(days), ({ steps }) => secondsWhere(steps, ({ zone }) => zone > 2)) / 60;

export const isAllEasy = (days) => !hardMinutesIn(days);

/** How many whole weeks, up to four, history has. Training long before the plan is no history. */
function wholeWeeks(workouts, end, beganOn) {
  const ledIn = workouts.some(({ day }) => day < beganOn && day >= beganOn - 28);
  const start = beganOn === null || ledIn ? (workouts[0]?.day ?? end) : beganOn;
  return Math.max(0, Math.min(4, Math.floor((end - start + 1) / 7)));
}

function sportFacts(workouts, end, beganOn) {
  const weeks = wholeWeeks(workouts, end, beganOn);
  const recent = workouts.filter(({ day }) => day > end - 28);
  const [first = 0, second = first] = recent.map(({ minutes }) => minutes).sort((a, b) => b - a);
  const longest = second >= 5 ? Math.min(first, 2 * second) : first;
  const averaged = recent.filter(({ day }) => day > end - 7 * weeks);
  return weeks
    ? { longest, minutes: total(averaged, (one) => Math.min(one.minutes, longest)) / weeks }
    : null;
}

/** Figures that rest on under a week of history are null: the first week's plan fills those in. */
export function factsOf(workouts, { today, sports, beganOn }) {
  const counted = workouts.filter(({ day }) => day <= today);
  const end = counted.at(-1)?.day === today ? today : today - 1;
  const loadOver = (days) => total(counted, ({ day, load }) => (day > end - days ? load : 0));
  const weeks = wholeWeeks(counted, end, beganOn);
  const own = counted.filter(({ sport, day }) => sports.includes(sport) && day >= today - 91);
  const trainedIn = (ago) => own.some(({ day }) => Math.floor((end - day) / 7) === ago);
  const factsOfSport = (sport) =>
    sportFacts(
      own.filter((one) => one.sport === sport),
      end,
      beganOn,
    );
  return {
    acute: loadOver(7),
    chronic: weeks ? loadOver(7 * weeks) / weeks : null,
    weeksTrained: [0, 1, 2, 3].filter(trainedIn).length,
    daysOff: own.length ? today - 1 - Math.max(own.at(-1).day, (beganOn ?? 0) - 1) : 0,
    bySport: Object.fromEntries(sports.map((sport) => [sport, factsOfSport(sport)])),
  };
}
