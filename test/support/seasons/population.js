// Invents athletes of every kind: their answers, their past, their habits and their bad luck.
import { addDays, daysBetween, weekdayOf, WEEKDAYS } from '@passada/domain/calendar';
import { PROFILE_SPORTS, sportsOf } from '@passada/domain/sports';

import { seededRandom } from '../../../dev/samples/outing.js';

// Some change their clocks, one of them at midnight and one by half an hour.
const TIME_ZONES = [
  'UTC',
  'America/Sao_Paulo',
  'America/Santiago',
  'America/Los_Angeles',
  'Europe/Lisbon',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
const RACE_DISTANCES_M = {
  run: [5000, 10_000, 21_097, 42_195],
  walk: [10_000, 25_000],
  cycle: [40_000, 160_000],
  duathlon: [27_500, 55_000],
};
const SPEEDS_MPS = { run: 2.8, walk: 1.4, cycle: 7 };

function diceFor(seed) {
  const random = seededRandom(seed);
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  return {
    between,
    chance: (share) => random() < share,
    pick: (options) => options[between(0, options.length - 1)],
    weekdays: (count) =>
      WEEKDAYS.map((day) => [random(), day])
        .sort(([a], [b]) => a - b)
        .slice(0, count)
        .map(([, day]) => day),
  };
}

function calendarOf({ between, chance, pick, weekdays: someWeekdays }) {
  const daysPerWeek = between(2, 7);
  const weekdays = chance(0.5) ? someWeekdays(daysPerWeek) : null;
  return {
    daysPerWeek,
    weekdays,
    longDay: chance(0.4) ? pick(weekdays ?? WEEKDAYS) : null,
    weeklyLimitMin: chance(0.2) ? between(40, 900) : null,
    dayLimitsMin: chance(0.2) ? WEEKDAYS.map(() => pick([null, 30, 45, 60, 75, 120])) : null,
  };
}

function addPast(account, firstDay, { between, chance, pick }) {
  const sports = [
    ...sportsOf(account.profile.sport),
    ...(chance(0.3) ? [pick(['cycle', 'other'])] : []),
  ];
  const [usualMin, timesAWeek] = [between(15, 110), between(1, 7)];
  const hasGps = chance(0.5);
  const until = addDays(firstDay, chance(0.2) ? -between(5, 70) : 0);
  for (let date = addDays(until, -between(1, 70)); date < until; date = addDays(date, 1)) {
    if (!chance(timesAWeek / 7)) continue;
    const avgHr = chance(0.7) ? pick(account.zones.slice(0, 4)).lowBpm : null;
    const minutes = (usualMin * between(50, 170)) / 100;
    const sport = pick(sports);
    const distanceM =
      hasGps && sport in SPEEDS_MPS ? minutes * SPEEDS_MPS[sport] * between(55, 65) : null;
    account.add({ sport, minutes, avgHr, distanceM, startAt: account.at(date) });
  }
}

const raceWithin = (days, date, sport, { between, pick }) => ({
  date: addDays(date, between(0, days)),
  distanceM: pick(RACE_DISTANCES_M[sport]),
});

function requestOn(date, account, dice) {
  const { between, chance, pick } = dice;
  const isInPain = account.weekOn(date).days[weekdayOf(date)].reason.code === 'pain';
  if (isInPain && chance(0.15)) return { kind: 'back' };
  if (!chance(0.06)) return null;
  const later = () => addDays(date, between(0, 6 - weekdayOf(date)));
  const leaves = addDays(date, between(0, 8));
  const request = pick([
    { kind: 'move', date: later(), toDate: later() },
    { kind: 'skip', date: later() },
    { kind: 'lessTime', minutes: between(5, 70) },
    { kind: 'swapSport', date: later(), sport: pick(['run', 'walk', 'cycle']) },
    { kind: 'easier', date: pick([null, later()]) },
    { kind: 'harder', date: pick([null, later()]) },
    { kind: 'ill', days: between(1, 7) },
    { kind: 'pain', place: pick(['knee', 'shin']), level: between(1, 6), onBone: chance(0.1) },
    { kind: 'away', date: leaves, toDate: addDays(leaves, between(0, 12)) },
    { kind: 'back' },
    { kind: 'poorNight', signs: [{ kind: 'hrv', value: 40, normal: 60 }] },
    { kind: 'update' },
    { kind: 'startAgain' },
    { kind: 'calendar' },
    { kind: 'race', race: chance(0.7) ? raceWithin(120, date, account.profile.sport, dice) : null },
  ]);
  if (request.kind === 'calendar') Object.assign(account.profile, calendarOf(dice));
  return request;
}

/** An athlete for `liveSeason`, the same for the same seed. */
export function inventAthlete(seed, weeks) {
  const dice = diceFor(seed);
  const { between, chance, pick } = dice;
  const firstDay = addDays('2027-01-01', between(0, 364));
  const sport = pick(PROFILE_SPORTS);
  const recentWeeklyMin = chance(0.4) ? between(0, 600) : null;
  const gap = { from: between(0, 7 * weeks), days: chance(0.5) ? between(3, 70) : 0 };
  const [spikeShare, ignoredShare] = [pick([0, 0, 0.02, 0.1]), pick([0, 0, 0.2])];
  const rates = chance(0.25);
  const spike = () => ({
    sport: pick([...sportsOf(sport), 'other']),
    minutes: between(10, 400),
    effort: between(1, 10),
  });
  return {
    ...{ seed, weeks, firstDay },
    profile: {
      ...calendarOf(dice),
      sport,
      birthDate: `${2026 - between(16, 84)}-06-15`,
      timeZone: pick(TIME_ZONES),
      goal: pick([null, 'keepFit', 'getFaster', sport === 'run' ? 'startRunning' : null]),
      hasRecentInjury: chance(0.1),
      hardSessionsPerWeek: recentWeeklyMin && between(0, 2),
      thresholdPowerW: chance(0.5) ? between(120, 350) : null,
      recentWeeklyMin,
      recentLongestMin: recentWeeklyMin && chance(0.7) ? between(0, recentWeeklyMin) : null,
    },
    race: chance(0.4) ? raceWithin(7 * weeks, firstDay, sport, dice) : null,
    joinsAt: seed % 4 ? '00:00' : '22:00',
    time: pick(['00:30', '06:00', '12:00', '23:30']),
    completion: pick([1, 1, 1, 0.9, 0.7, 0.4]),
    hasStrap: chance(0.6),
    drift: pick([0, 0.2, 0.6]),
    sloppiness: pick([0, 0.1, 0.6]),
    prepare: chance(0.6) ? (account) => addPast(account, firstDay, dice) : null,
    skips: (date) => Math.abs(daysBetween(firstDay, date) - gap.from) < gap.days / 2,
    extraOn: () => (chance(spikeShare) ? [spike()] : []),
    fieldsOf: () => (rates ? { effort: between(2, 9) } : {}),
    takesOffers: pick([[], ['dropDay']]),
    ignoresWeek: () => chance(ignoredShare),
    requestOn: (date, account) => requestOn(date, account, dice),
  };
}
