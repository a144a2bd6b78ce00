// Writes invented outings as the FIT files that watches would.
import { FitBaseType, FitEncoder, getFitSportId, getFitSubSportId } from 'fit-file-parser';

import { inventOuting } from './outing.js';

const { Enum, Uint8, Uint16, Uint32, Sint32 } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4 };
const MESSAGES = {
  fileId: 0,
  sport: 12,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  activity: 34,
};
const FIT_SPORTS = { run: 'running', walk: 'walking', cycle: 'cycling' };

const FIT_MAKERS = { garmin: 1, zwift: 260, strava: 265 };
const FIT_TYPES = { activity: 4, course: 6, weight: 9, monitoring: 32 };
const LAP_TRIGGERS = { manual: 0, time: 1, distance: 2, end: 7 };

/** An outing with its start. Takes the options of `inventOuting`. */
export function outingAt(startAt, { pauses = [], ...options } = {}) {
  const outing = inventOuting(options);
  const isMoving = ({ t }) => pauses.every(({ from, to }) => t <= from || t >= to);
  const samples = outing.points.map((point, index) => ({ ...point, ...outing.heartRate[index] }));
  const pausedS = pauses.reduce((total, { from, to }) => total + to - from, 0);
  return {
    ...outing,
    pauses,
    samples: samples.filter(isMoving),
    timerS: outing.endS - pausedS,
    distanceM: Math.round(outing.trueDistanceM),
    at: (t) => new Date(Date.parse(startAt) + t * 1000),
  };
}

/** One session for each leg, which may have a `subSport` and `laps`. */
export function fitFile(legs, { maker = 'garmin', type = 'activity', utcOffsetMin } = {}) {
  const encoder = new FitEncoder();
  /** A field is `[number, type, value]`. */
  function write(name, ...fields) {
    const given = fields.filter(([, , value]) => Number.isFinite(value));
    const encoded = given.map(([number, baseType, value]) => {
      return { number, baseType, size: SIZES[baseType], value: Math.round(value) };
    });
    encoder.writeMessage(MESSAGES[name], encoded, Object.keys(MESSAGES).indexOf(name));
  }

  write('fileId', [0, Enum, FIT_TYPES[type]], [1, Uint16, FIT_MAKERS[maker]]);
  for (const leg of legs) {
    const time = (t, number = 253) => [number, Uint32, FitEncoder.toFitTimestamp(leg.at(t))];
    const sport = getFitSportId(FIT_SPORTS[leg.sport] ?? leg.sport);
    write('sport', [0, Enum, sport]);
    for (const { t, lat, lon, alt, bpm, cadence, distance, power } of leg.samples) {
      const place = [lat, lon].map((degrees, field) => [field, Sint32, (degrees * 2 ** 31) / 180]);
      const height = [2, Uint16, (alt + 500) * 5];
      const body = [bpm, cadence].map((value, index) => [3 + index, Uint8, value]);
      const odometer = [5, Uint32, distance * 100];
      write('record', time(t), ...place, height, ...body, odometer, [7, Uint16, power]);
    }
    for (const { from, to } of leg.pauses) {
      write('event', time(from), [0, Enum, 0], [1, Enum, 4]);
      write('event', time(to), [0, Enum, 0], [1, Enum, 0]);
    }
    for (const { from, to, trigger, step } of leg.laps ?? []) {
      const length = [7, Uint32, (to - from) * 1000];
      write('lap', time(from, 2), length, [24, Enum, LAP_TRIGGERS[trigger]], [71, Uint16, step]);
    }
    const subSport = [6, Enum, getFitSubSportId(leg.subSport ?? 'generic')];
    const totals = [leg.endS * 1000, leg.timerS * 1000, leg.distanceM * 100];
    const stated = totals.map((total, index) => [7 + index, Uint32, total]);
    write('session', time(leg.endS), time(0, 2), [5, Enum, sport], subSport, ...stated);
    if (utcOffsetMin) write('activity', time(0), time(utcOffsetMin * 60, 5));
  }
  return Buffer.from(encoder.close());
}
