// The plan's sessions as workout files. A file is `{ name, bytes }`.
import { formatsOf, sessionFileName } from '@passada/domain/files/sessionFormats';
import { capitalise } from '@passada/domain/format';

import { found, Refusal } from '../core/refusal.js';
import { readWeek } from '../plan/view.js';
import { writeFitWorkout } from './formats/writeFitWorkout.js';
import { writeZwo } from './formats/writeZwo.js';

const WRITERS = { fit: writeFitWorkout, zwo: writeZwo };

function fileOf(scope, { date, index, session, format, thresholdPowerW }) {
  const name = `${capitalise(scope.format.weekdayShort(date))} ${Number(date.slice(8))} ${session.title}`;
  return {
    name: sessionFileName({ date, index, sport: session.sport, format }),
    bytes: WRITERS[format]({ session, name, date, index, thresholdPowerW }),
  };
}

/** Each file that the week of this date has to offer, still unwritten. */
async function offersOf(scope, date) {
  const { days } = found(await readWeek(scope, date));
  // The athlete may have removed the threshold that an approved week's targets came from.
  const { thresholdPowerW } = scope.athlete.profile;
  const canWrite = (format) => format === 'fit' || thresholdPowerW !== null;
  return days.flatMap((day) =>
    day.sessions.map((session, index) => {
      const formats = formatsOf(session).filter(canWrite);
      return { date: day.date, index, session, formats, thresholdPowerW };
    }),
  );
}

export async function sessionFile(scope, { date, index, format }) {
  const offers = await offersOf(scope, date);
  const offer = found(offers.find((each) => each.date === date && each.index === index));
  if (offer.formats.includes(format)) return fileOf(scope, { ...offer, format });
  throw new Refusal(409, offer.formats.length === 0 ? 'noSessionFile' : 'noPowerTargets');
}

export async function weekFiles(scope, date) {
  const files = (await offersOf(scope, date)).flatMap((offer) =>
    offer.formats.map((format) => fileOf(scope, { ...offer, format })),
  );
  if (files.length === 0) throw new Refusal(409, 'noSessionFile');
  return files;
}
