// Writes weeks as lines to read.
import { formatFor } from '@passada/domain/format';
import { sessionName } from '@passada/domain/plan';
import { textFor } from '@passada/domain/text';

import { minutesIn } from './facts.js';

const words = { t: textFor('en'), format: formatFor({ language: 'en', units: 'metric' }) };

export const nameOf = (session) => sessionName(session, words);

const writeDay = ({ sessions }) =>
  sessions
    .map((one) => (one.sport === 'strength' ? 'strength' : `${nameOf(one)} (${one.durationMin})`))
    .join(' + ') || '–';

export const writeWeek = ({ kind, days }) =>
  `${kind.padEnd(8)} ${String(minutesIn(days)).padStart(3)} min | ${days.map(writeDay).join(' | ')}`;
