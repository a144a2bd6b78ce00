// The athlete's profile and preferences, declared once for the forms and the server.
import * as yup from 'yup';

import { addDays, ageOn, isPlainDate, isTimeZone } from './calendar.js';
import {
  choiceField,
  dateField,
  integerField,
  numberField,
  optional,
  problem,
  REQUIRED,
  textField,
  timeField,
} from './fields.js';
import { roundTo } from './numbers.js';
import { PROFILE_SPORTS } from './sports.js';
import { LANGUAGES } from './text/index.js';
import { UNIT_SYSTEMS } from './units.js';
import { maxHrForAge, MIN_RESERVE_BPM } from './zones.js';

const MIN_AGE = 16;
const MAX_AGE = 110;

export const GOALS = ['startRunning', 'keepFit', 'getFaster', 'race'];
export const STORAGE_CHOICES = ['phone', 'healthStore', 'linked'];
export const THEMES = ['dark', 'light', 'system'];

// Validation is handed `todayIn(timeZone)` as its context, since the domain has no clock.
function ageIn({ parent, options }) {
  if (typeof parent.birthDate !== 'string' || !isPlainDate(parent.birthDate)) return null;
  return ageOn(parent.birthDate, options.context.todayIn(parent.timeZone));
}

function checkAge(_, test) {
  const age = ageIn(test);
  if (age === null) return true;
  if (age < 0 || age > MAX_AGE) return test.createError({ message: problem('birthYear') });
  return age >= MIN_AGE || test.createError({ message: problem('tooYoung', { age: MIN_AGE }) });
}

function checkReserve(restHr, test) {
  const maxHr = test.parent.maxHr ?? maxHrForAge(ageIn(test));
  if (!restHr || !Number.isFinite(maxHr) || maxHr - restHr >= MIN_RESERVE_BPM) return true;
  return test.createError({ message: problem('reserve', { gap: MIN_RESERVE_BPM, maxHr }) });
}

const daysPerWeek = integerField(2, 7).required(REQUIRED);

function checkWeekdays(weekdays, test) {
  const days = test.parent.daysPerWeek;
  if (!weekdays || !daysPerWeek.isValidSync(days)) return true;
  if (weekdays.length === days && new Set(weekdays).size === days) return true;
  return test.createError({ message: problem('weekdays', { days }) });
}

const isTrainingDay = (day, { parent }) =>
  day === null || !Array.isArray(parent.weekdays) || parent.weekdays.includes(day);

const fitsInWeek = (minutes, { parent }) =>
  !minutes || !Number.isFinite(parent.recentWeeklyMin) || minutes <= parent.recentWeeklyMin;

// Many people know their height as 1,75.
const metresToCentimetres = (height) =>
  height > 0 && height < 3 ? roundTo(100 * height, 1) : height;

const heightCm = numberField(100, 250, 'height')
  .transform(metresToCentimetres)
  .typeError(problem('height'));

/** The centimetres that a typed height stands for, or no number. */
export const readHeight = (typed) => heightCm.cast(typed, { assert: false });

// A day's grace, so that flying west just after a race doesn't put it in the future.
const isOver = (date, { options }) => !date || date <= addDays(options.context.todayIn('UTC'), 1);

const SLOWEST_RACE_MPS = 0.6;
// A curve a little under the world records, which catches 3:30 typed as minutes for a marathon.
const fastestRaceS = (distanceM) => 125 * (distanceM / 1000) ** 1.07;

function isHumanPace(race) {
  if (!race?.distanceM || !race.durationS) return true;
  const { distanceM, durationS } = race;
  return durationS >= fastestRaceS(distanceM) && durationS <= distanceM / SLOWEST_RACE_MPS;
}

const recentRace = yup
  .object({
    distanceM: numberField(800, 350_000, 'distance').required(REQUIRED),
    durationS: numberField(60, 48 * 3600, 'duration').required(REQUIRED),
    date: dateField().required(REQUIRED).test('over', problem('raceNotRun'), isOver),
  })
  .default(undefined)
  .test('pace', problem('racePace'), isHumanPace);

/**
 * What the coach knows of the athlete. Null is no answer. These have no default, so a request that
 * leaves one out keeps what is stored. `recentRace` is on foot; `dayLimitsMin` starts on Monday.
 */
const coachingFields = {
  goal: choiceField(GOALS).nullable(),
  recentRace: recentRace.nullable(),
  recentWeeklyM: numberField(0, 1_000_000, 'distance').nullable(),
  hardSessionsPerWeek: integerField(0, 2).nullable(),
  thresholdPowerW: numberField(40, 600, 'power').nullable(),
  dayLimitsMin: yup
    .array(integerField(0, 1440, 'minutes').nullable())
    .length(7, problem('sevenDays'))
    .nullable(),
  hasRecentInjury: yup.boolean().nullable(),
  hasCondition: yup.boolean().nullable(),
};

export const UNANSWERED = Object.fromEntries(
  Object.keys(coachingFields).map((name) => [name, null]),
);

/** What the athlete fills in. Weekdays run from 0 (Monday) to 6. */
export const profileFormSchema = yup.object({
  birthDate: dateField().required(REQUIRED).test('age', checkAge),
  sport: choiceField(PROFILE_SPORTS).required(REQUIRED),
  daysPerWeek,
  weightKg: numberField(25, 350, 'weight').required(REQUIRED),
  heightCm: heightCm.required(REQUIRED),
  storageChoice: choiceField(STORAGE_CHOICES).required(REQUIRED),
  consent: yup.boolean().required(problem('consent')).oneOf([true], problem('consent')),
  maxHr: optional(integerField(100, 230, 'heartRate')),
  restHr: optional(integerField(25, 120, 'heartRate')).test('reserve', checkReserve),
  weekdays: optional(yup.array(integerField(0, 6).required(REQUIRED)))
    .transform((days) => (days?.length === 0 ? null : days))
    .test('count', checkWeekdays),
  longDay: optional(integerField(0, 6)).test('trainingDay', problem('longDay'), isTrainingDay),
  usualTime: optional(timeField()),
  weeklyLimitMin: optional(integerField(40, 2400, 'minutes')),
  recentWeeklyMin: optional(integerField(0, 1800, 'minutes')),
  recentLongestMin: optional(integerField(0, 600, 'minutes')).test(
    'fitsInWeek',
    problem('longest'),
    fitsInWeek,
  ),
  ...coachingFields,
});

/** The form, with the time zone that the phone adds to it. */
export const profileSchema = profileFormSchema.shape({
  timeZone: textField(64).required(REQUIRED).test('known', problem('timeZone'), isTimeZone),
});

export const preferencesSchema = yup.object({
  language: choiceField(LANGUAGES),
  units: choiceField(UNIT_SYSTEMS),
  theme: choiceField(THEMES),
});
