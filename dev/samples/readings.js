// Invented readings in the shape that POST /v1/sync takes. A seed and a date always give the same.
import { addDays, datesFrom, daysBetween, MINUTE_MS, weekdayOf } from '@passada/domain/calendar';
import { roundTo, sum } from '@passada/domain/numbers';

import { seededRandom } from './outing.js';

const WATCH = 'com.garmin.android.apps.connectmobile';
const SCALE = 'com.withings.wiscale2';
const DIARY = 'com.myfitnesspal.android';
const DAY_MIN = 1440;
const SLEEP_CYCLES = 5;

/** Gives `around(middle, spread)`, which draws values that crowd near the middle. */
function drawFrom(seed) {
  const random = seededRandom(seed);
  return (middle, spread) => middle + spread * (random() + random() - 1);
}

/** Deep sleep fades and REM grows from one cycle to the next. Minutes count from midnight. */
function stagesOfNight(around, scale) {
  const lengths = Array.from({ length: SLEEP_CYCLES }, (_, cycle) => [
    ['light', around(30, 14)],
    ['deep', around(40 - 13 * cycle, 10)],
    ['light', around(20, 10)],
    ['rem', around(10 + 6 * cycle, 8)],
    ['awake', around(3, 8)],
  ]).flat();

  let reached = Math.round(around(-70, 40));
  return lengths
    .map(([stage, minutes]) => [stage, Math.round(minutes * scale)])
    .filter(([, minutes]) => minutes > 2)
    .map(([stage, minutes]) => ({ stage, from: reached, to: (reached += minutes) }));
}

function readingsOn(date, { seed, utcOffsetMin, poorNights, now }) {
  const dayNumber = daysBetween('2000-01-01', date);
  // Seeds that rise evenly would give days that repeat in a visible pattern.
  const around = drawFrom(seed * 1009 + dayNumber ** 2);
  const midnight = Date.parse(date) - utcOffsetMin * MINUTE_MS;
  const instant = (minute) => new Date(midnight + minute * MINUTE_MS).toISOString();
  const reading = (kind, origin, minute, value, decimals = 0) => ({
    externalId: `${kind}:${date}:${origin}`,
    origin,
    kind,
    at: instant(minute),
    value: roundTo(value, decimals),
    utcOffsetMin,
  });

  const isPoor = poorNights.includes(date);
  const season = Math.sin(dayNumber / 45);
  const stages = stagesOfNight(around, isPoor ? 0.62 : around(1, 0.1));
  const woke = stages.at(-1).to;
  const asleepMin = sum(stages, ({ stage, from, to }) => (stage === 'awake' ? 0 : to - from));
  const night = [
    {
      ...reading('sleep', WATCH, woke, asleepMin),
      startAt: instant(stages[0].from),
      stages: stages.map(({ stage, from, to }) => ({
        stage,
        startAt: instant(from),
        endAt: instant(to),
      })),
    },
    reading('restHr', WATCH, woke, around(isPoor ? 64 : 53, 3) + 1.5 * season),
    { ...reading('hrv', WATCH, woke, around(isPoor ? 33 : 58, 9) - 3 * season), method: 'rmssd' },
    reading('spo2', WATCH, woke, around(96.6, 1.6), 1),
    reading('resp', WATCH, woke, around(14.4, 1), 1),
    { ...reading('skinTemp', WATCH, woke, around(34, 0.6), 1), method: 'absolute' },
  ];

  const soFar = Math.min(DAY_MIN - 1, Math.floor((now - midnight) / MINUTE_MS));
  const total = (kind, origin, whole) => reading(kind, origin, soFar, (whole * soFar) / DAY_MIN);
  const steps = around(9500, 5500);
  const totals = [
    total('steps', WATCH, steps),
    total('caloriesOut', WATCH, 1850 + steps * 0.055),
    total('food', DIARY, around(2300, 450)),
    total('water', DIARY, around(2100, 700)),
  ];

  const body = [
    [[0, 2, 4], reading('weight', SCALE, woke + 10, around(70.5, 0.5) + season, 1)],
    [[0, 2, 4], reading('bodyFat', SCALE, woke + 10, around(18, 0.5) + season / 2, 1)],
    [
      [0, 1, 3, 5],
      { ...reading('bpSys', SCALE, woke + 20, around(118, 11)), value2: Math.round(around(76, 7)) },
    ],
    [[1, 5], reading('temp', SCALE, woke + 25, around(36.6, 0.3), 1)],
    [[1, 3, 6], reading('vo2max', WATCH, woke + 120, around(48, 0.3) - season, 1)],
  ].flatMap(([weekdays, one]) => (weekdays.includes(weekdayOf(date)) ? [one] : []));

  return [...night, ...totals, ...body].filter(({ at }) => Date.parse(at) <= now);
}

/**
 * Every kind of reading for the `days` that end on the plain date `until`. With `now`, nothing is
 * later than that instant. `poorNights` lists the dates on which the athlete wakes badly rested.
 */
export function sampleReadings({
  until,
  days = 35,
  seed = 1,
  utcOffsetMin = -180,
  poorNights = [],
  now,
}) {
  const options = { seed, utcOffsetMin, poorNights, now: now ? new Date(now).getTime() : Infinity };
  return datesFrom(addDays(until, 1 - days), days).flatMap((date) => readingsOn(date, options));
}

/** Sends any number of readings through an API client, in batches that the server takes. */
export async function syncReadings(client, readings) {
  const skipped = [];
  for (let sent = 0; sent < readings.length; sent += 500) {
    const { body } = await client.post('/v1/sync', { readings: readings.slice(sent, sent + 500) });
    if (body.error) throw new Error(body.error.message);
    skipped.push(...body.skipped);
  }
  return skipped;
}
