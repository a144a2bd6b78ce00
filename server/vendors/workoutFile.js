// Joins a vendor's summary of a workout with its FIT file. It runs in a worker thread.
import { readWorkoutFile } from '../files/read.js';
import { prepareCopy } from '../workouts/prepare.js';

const WHOLE_SHARE = 0.9;

function filledIn(summary, copy) {
  const stated = Object.entries(summary.totals).filter(([, total]) => total > 0);
  return {
    ...copy,
    externalId: summary.externalId,
    sport: summary.sport ?? copy.sport,
    totals: { ...copy.totals, ...Object.fromEntries(stated) },
  };
}

export async function prepareFile({ bytes, summary, now }) {
  const { source, externalId, utcOffsetMin, totals } = summary;
  const legs = await readWorkoutFile(Buffer.from(bytes));

  // A file that is asked for just after its upload can come cut short, and is whole later.
  const coveredS = (legs.at(-1).startAt - legs[0].startAt) / 1000 + legs.at(-1).elapsedS;
  if (coveredS < WHOLE_SHARE * totals.durationS) throw new Error('The file is incomplete');

  const copies =
    legs.length === 1
      ? [filledIn(summary, legs[0])]
      : legs.map((leg, index) => ({ ...leg, externalId: `${externalId}/${index}`, isLeg: true }));
  return copies.map((copy) => prepareCopy({ ...copy, source, origin: null, utcOffsetMin }, now));
}
