// Reads the public races that predictions are scored on, as records that the estimate takes.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addDays } from '@passada/domain/calendar';
import { zoneBasisFor } from '@passada/domain/zones';

const EVE = '2027-01-03';
const MILE_M = 1609.344;
const SURVEY_RACES = ['k5', 'm5', 'k10', 'm10', 'mh'];

// Nobody's age or maximum heart rate is known.
const zoneBasis = zoneBasisFor({ birthDate: '1991-01-01' }, EVE);

const recordOf = (workouts, profile = {}) => ({ workouts, profile, zoneBasis, today: EVE });

/** Takes a row of a case's history. */
export const runOf = ([daysBefore, durationS, distanceM, avgHr, ascentM, isRace]) => ({
  sport: 'run',
  date: addDays(EVE, 1 - daysBefore),
  daysBefore,
  durationS,
  distanceM,
  avgHr,
  ascentM,
  isRace,
});

/** `[{ person, distanceM, durationS, record }]`, each with the 26 weeks up to its eve. */
export const racesIn = (data) =>
  JSON.parse(readFileSync(path.join(data, 'races/cases.json'))).map(({ history, ...race }) => ({
    ...race,
    record: recordOf(history.map(runOf)),
  }));

/** The marathons that the survey's authors validated on. It has no dates, so these are given. */
export function surveyIn(data, daysBefore) {
  const text = readFileSync(path.join(data, 'races/vickers2016.csv'), 'utf8');
  const [names, ...lines] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return lines
    .map((cells) => Object.fromEntries(names.map((name, index) => [name, Number(cells[index])])))
    .filter((row) => row.model2_time && row.mf_ti_adj)
    .map((row) => {
      const races = SURVEY_RACES.filter((race) => row[`${race}_ti_adj`])
        .map((race, index) =>
          runOf([daysBefore[index], row[`${race}_ti_adj`], row[`${race}_d`], null, null, true]),
        )
        .sort((a, b) => b.daysBefore - a.daysBefore);
      const record = recordOf(races, { recentWeeklyM: row.typical * MILE_M });
      return { distanceM: row.mf_d, durationS: row.mf_ti_adj, record };
    });
}
