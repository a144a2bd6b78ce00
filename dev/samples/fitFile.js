// Writes invented outings as the FIT files that watches would.
import { FitBaseType, FitEncoder, getFitSportId } from 'fit-file-parser';

import { inventOuting } from './outing.js';

const { Enum, Uint8, Uint16, Uint32, Sint32 } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4 };
const MESSAGES = { fileId: 0, sport: 12, session: 18, record: 20, event: 21, activity: 34 };
const FIT_SPORTS = { run: 'running', walk: 'walking', cycle: 'cycling' };

const FIT_MAKERS = { garmin: 1, strava: 265 };
const FIT_TYPES = { activity: 4, course: 6, weight: 9 };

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

/** One session for each leg. A field is `[number, type, value]`. */
export function fitFile(legs, { maker = 'garmin', type = 'activity', utcOffsetMin } = {}) {
  const encoder = new FitEncoder();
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
    for (const { t, lat, lon, alt, bpm, cadence } of leg.samples) {
      const place = [lat, lon].map((degrees, field) => [field, Sint32, (degrees * 2 ** 31) / 180]);
      const height = [2, Uint16, (alt + 500) * 5];
      write('record', time(t), ...place, height, [3, Uint8, bpm], [4, Uint8, cadence]);
    }
    for (const { from, to } of leg.pauses) {
      write('event', time(from), [0, Enum, 0], [1, Enum, 4]);
      write('event', time(to), [0, Enum, 0], [1, Enum, 0]);
    }
    const totals = [leg.endS * 1000, leg.timerS * 1000, leg.distanceM * 100];
    const stated = totals.map((total, index) => [7 + index, Uint32, total]);
    write('session', time(leg.endS), time(0, 2), [5, Enum, sport], ...stated);
    if (utcOffsetMin) write('activity', time(0), time(utcOffsetMin * 60, 5));
  }
  return Buffer.from(encoder.close());
}
