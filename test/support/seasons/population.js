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
  };
}

function addPast(account, firstDay, { between, chance, pick }) {
  const sports = [
    ...sportsOf(account.profile.sport),
    ...(chance(0.3) ? [pick(['cycle', 'other'])] : []),
  ];
  const [usualMin, timesAWeek] = [between(15, 110), between(1, 7)];
  const until = addDays(firstDay, chance(0.2) ? -between(5, 70) : 0);
  for (let date = addDays(until, -between(1, 70)); date < until; date = addDays(date, 1)) {
    if (!chance(timesAWeek / 7)) continue;
    const avgHr = chance(0.7) ? pick(account.zones.slice(0, 4)).lowBpm : null;
    const minutes = (usualMin * between(50, 170)) / 100;
    account.add({ sport: pick(sports), minutes, avgHr, startAt: account.at(date) });
  }
}

function requestOn(date, account, dice) {
  const { between, chance, pick } = dice;
  if (!chance(0.03)) return null;
  const later = () => addDays(date, between(0, 6 - weekdayOf(date)));
  const request = pick([
    { kind: 'move', date: later(), toDate: later() },
    { kind: 'lessTime', minutes: between(5, 45) },
    { kind: 'ill', days: between(1, 7) },
    { kind: 'away', date, toDate: addDays(date, between(0, 12)) },
    { kind: 'poorNight', signs: [{ kind: 'hrv', value: 40, normal: 60 }] },
    { kind: 'update' },
    { kind: 'calendar' },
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
      recentWeeklyMin,
      recentLongestMin: recentWeeklyMin && chance(0.7) ? between(0, recentWeeklyMin) : null,
    },
    race: chance(0.3)
      ? { date: addDays(firstDay, between(0, 7 * weeks)), distanceM: pick(RACE_DISTANCES_M[sport]) }
      : null,
    time: pick(['00:30', '06:00', '12:00', '23:30']),
    completion: pick([1, 1, 1, 0.9, 0.7, 0.4]),
    hasStrap: chance(0.6),
    drift: pick([0, 0.2, 0.6]),
    sloppiness: pick([0, 0.1, 0.6]),
    prepare: chance(0.6) ? (account) => addPast(account, firstDay, dice) : null,
    skips: (date) => Math.abs(daysBetween(firstDay, date) - gap.from) < gap.days / 2,
    extraOn: () => (chance(spikeShare) ? [spike()] : []),
    ignoresWeek: () => chance(ignoredShare),
    requestOn: (date, account) => requestOn(date, account, dice),
  };
}
