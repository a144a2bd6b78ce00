// However devices cut outings into copies, no training is lost and none counts twice.
import { sum } from '@passada/domain/numbers';
import { analyseCopy } from '@passada/domain/workouts/analyse';
import { normalCopy } from '@passada/domain/workouts/copy';
import { NO_EDITS } from '@passada/domain/workouts/edits';
import { deriveEntry } from '@passada/domain/workouts/entry';
import { groupCopies } from '@passada/domain/workouts/grouping';
import { overlapsAmong } from '@passada/domain/workouts/overlaps';
import { remainderOf, withOverlap } from '@passada/domain/workouts/remainder';
import { analyseWorkout } from '@passada/domain/workouts/report';
import { zonesFor } from '@passada/domain/zones';
import fc from 'fast-check';

import { daysOfCopies, secondsFrom } from '../../support/copies.js';
import { serverForTests } from '../../support/serverForTests.js';
import { newWorkoutsAthlete } from '../../support/workoutsAthlete.js';

const server = serverForTests();
const basis = { zones: zonesFor({ maxHr: 190, restHr: 50 }), weightKg: 70, utcOffsetMin: 0 };
const FALSE_START_S = 12;

/** The seconds in which any of the copies was under way, counted one by one. */
function coveredS(copies) {
  const seconds = copies.flatMap(({ startAt, elapsedS }) =>
    secondsFrom(startAt / 1000, startAt / 1000 + elapsedS),
  );
  return new Set(seconds).size;
}

function expectWhole(outings, entries) {
  for (const { from, to, copies } of outings) {
    const counted = entries
      .filter(({ externalId }) => copies.some((copy) => copy.externalId === externalId))
      .filter((entry) => withOverlap(entry).durationS > FALSE_START_S);
    const total = (field) => sum(counted, (entry) => entry[field]);
    const measured = copies.map((copy) => analyseCopy(normalCopy(copy)).figures);
    const most = (field) => Math.max(...measured.map((figures) => figures[field]));

    expect(total('durationS')).toBeGreaterThanOrEqual(0.9 * most('durationS'));
    // A tenth of the time can be a little more of the distance.
    expect(total('distanceM')).toBeGreaterThan(0.87 * most('distanceM'));

    const isCovered = copies.some(
      ({ source, elapsedS }) => source !== 'manual' && 1000 * elapsedS === to - from,
    );
    if (isCovered) expect(counted).toHaveLength(1);
    const shown = copies.filter((copy) =>
      counted.some((one) => one.externalId === copy.externalId),
    );
    const spans = counted.map((one) => ({
      startAt: new Date(one.startAt),
      elapsedS: withOverlap(one).durationS,
    }));
    const twiceS = total('durationS') - Math.min(coveredS(spans), coveredS(copies));
    expect(total('durationS')).toBeGreaterThanOrEqual(coveredS(shown));
    expect(twiceS).toBeLessThan(60);
  }
}

function entriesFrom(adapted) {
  const copies = adapted.map(normalCopy).map((normal) => ({ ...analyseCopy(normal), normal }));
  const workouts = groupCopies(copies).map((group, id) => {
    const normals = group.map(({ normal }) => normal);
    return { ...analyseWorkout(normals, NO_EDITS), id, edits: NO_EDITS, basis };
  });
  const overlaps = overlapsAmong(workouts);
  return workouts.map((workout) => {
    const overlap = overlaps.get(workout.id);
    return deriveEntry(overlap ? { ...workout, figures: remainderOf(workout, overlap) } : workout);
  });
}

test('every outing stays whole and counts once', () => {
  let overlapping = 0;
  const property = fc.property(daysOfCopies, ({ outings, order }) => {
    const entries = entriesFrom(order);
    expectWhole(outings, entries);
    overlapping += entries.filter(({ overlap }) => overlap !== null).length;
  });
  fc.assert(property, { seed: 15, numRuns: 100 });
  expect(overlapping).toBeGreaterThan(5);
});

test('the server comes to the same entries one copy at a time, in any order', async () => {
  const [inTurn, atOnce] = [await newWorkoutsAthlete(server), await newWorkoutsAthlete(server)];
  const entriesOf = async (athlete) =>
    (await athlete.entries())
      .map(({ id, userId, ...entry }) => entry)
      .sort((a, b) => a.externalId.localeCompare(b.externalId));

  const property = fc.asyncProperty(daysOfCopies, async ({ outings, order }) => {
    for (const table of ['workoutCopies', 'workouts']) await server.context.db(table).delete();
    for (const copy of order) await inTurn.store(copy);
    await atOnce.store(...outings.flatMap(({ copies }) => copies));

    const entries = await entriesOf(inTurn);
    expectWhole(outings, entries);
    expect(entries).toEqual(await entriesOf(atOnce));
  });
  await fc.assert(property, { seed: 21, numRuns: 12 });
});
