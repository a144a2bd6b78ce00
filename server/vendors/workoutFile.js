// Joins a vendor's summary of a workout with its FIT file. It runs in a worker thread.
import { readWorkoutFile } from '../files/read.js';
import { prepareCopy } from '../workouts/prepare.js';

const WHOLE_SHARE = 0.9;

const filledIn = (summary, copy) => ({
  ...copy,
  externalId: summary.externalId,
  sport: summary.sport === 'other' && !copy.isSportGuessed ? copy.sport : summary.sport,
  totals: { ...copy.totals, ...summary.totals },
});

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
