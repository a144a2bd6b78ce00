// The upload queue loses nothing, and sends nothing to the wrong account.
import { createStore } from 'zustand';

import { inventOuting, seededRandom } from '../../dev/samples/outing';
import { createCourier } from '../../src/lib/uploads/courier';
import { createQueue } from '../../src/lib/uploads/queue';
import { createShelf } from '../../src/lib/uploads/shelf';
import { workoutUpload } from '../../src/lib/uploads/workoutUploads';
import { killableStorage } from '../support/killableStorage';

const ANA = { athleteId: 'ana', token: 'ana-token' };
const itemOf = (id) => ({ id, kind: 'workout', athleteId: 'ana' });
const failure = (status, code) => Object.assign(new Error(`Because of ${code}`), { status, code });

function launch({ disk = new Map(), step, send = jest.fn(), signedIn = () => ANA }) {
  const store = createStore(() => ({ items: [] }));
  const clock = { now: () => new Date(0) };
  const shelf = createShelf(killableStorage(disk, step));
  const queue = createQueue({ shelf, store, clock });
  const courier = createCourier({
    queue,
    signedIn,
    isServerUp: async () => true,
    onSent: async () => {},
  });
  courier.register('workout', { send });
  return { courier, disk, send, items: queue.items };
}

test('killed at 1,000 random points, it delivers every item whole and leaves nothing', async () => {
  const random = seededRandom(4);
  const payloadOf = (id) => `${id}.`.repeat(60_000);
  const [disk, received, accepted] = [new Map(), new Map(), []];

  for (let kill = 0; kill <= 1000; kill += 1) {
    let stepsLeft = kill < 1000 ? random() * 40 : Infinity;
    function step() {
      if ((stepsLeft -= 1) < 0) throw new Error('killed');
    }
    async function send({ id }, { read }) {
      const isWhole = (await read()) === payloadOf(id);
      step();
      received.set(id, isWhole && received.get(id) !== false);
      step();
    }
    const { courier } = launch({ disk, step, send });
    const id = `w${accepted.length}`;
    await courier.add(itemOf(id), payloadOf(id)).then(
      () => accepted.push(id),
      () => {},
    );
    await courier.round('records');
  }

  expect(accepted.length).toBeGreaterThan(500);
  expect(received).toEqual(new Map(accepted.map((id) => [id, true])));
  expect(disk.size).toBe(0);
});

test('adding twice queues once', async () => {
  const { courier, send } = launch({});
  await Promise.all([courier.add(itemOf('a')), courier.add(itemOf('a'))]);
  await Promise.all([courier.round('records'), courier.round('records')]);
  expect(send).toHaveBeenCalledTimes(1);
});

test('a refused or failing item stays, and holds up no other', async () => {
  const errors = { refused: failure(400, 'invalid'), failing: failure(500, 'unexpected') };
  const { courier, disk } = launch({ send: ({ id }) => errors[id] && Promise.reject(errors[id]) });
  for (const id of ['refused', 'failing', 'fine']) await courier.add(itemOf(id));
  expect([await courier.round('records'), await courier.round('records')]).toEqual([false, false]);

  const relaunched = launch({ disk });
  expect(await relaunched.courier.round('records')).toBe(true);
  expect(relaunched.send.mock.calls).toMatchObject([[{ id: 'failing' }, {}]]);
  expect(relaunched.items()).toMatchObject([{ id: 'refused', refusal: 'Because of invalid' }]);
});

test('an item outlives its token, and waits for its own athlete', async () => {
  let session = ANA;
  const send = jest.fn().mockRejectedValueOnce(failure(401, 'signedOut'));
  const { courier, disk } = launch({ send, signedIn: () => session });
  await courier.add(itemOf('a'));

  for (session of [ANA, null, { athleteId: 'bia', token: 'bia' }, { ...ANA, token: 'new' }]) {
    await courier.round('records');
  }
  expect(send.mock.calls.map(([, { token }]) => token)).toEqual(['ana-token', 'new']);
  expect(disk.size).toBe(0);
});

test('erasing an athlete leaves only the others’ items', async () => {
  const { courier, disk } = launch({});
  await courier.add(itemOf('a'), 'route');
  await courier.add({ ...itemOf('b'), athleteId: 'bia' });
  await courier.erase('ana');
  expect([...disk.keys()]).toEqual(['upload/bia/b']);
});

test('six hours at 1 Hz with heart rate take under 1 MB, in small chunks', async () => {
  const outing = inventOuting({ sport: 'cycle', durationS: 6 * 3600, noiseM: 3 });
  const { item, payload } = workoutUpload({
    ...outing,
    clientId: 'a',
    startAt: '2027-01-03T10:00Z',
  });
  const { courier, disk } = launch({});
  await courier.add({ ...item, athleteId: 'ana' }, payload);

  const sizes = [...disk.values()].map((value) => value.length);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(1_000_000);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(100_000);
  expect(item.summary).toMatchObject({ source: 'phone', durationS: 6 * 3600 });
});

test('a recording left running for days is cut to 48 hours, not refused', () => {
  const body = { ...inventOuting(), endS: 300_000, clientId: 'a', startAt: '2027-01-01T10:00Z' };
  expect(workoutUpload(body).item.summary.durationS).toBe(48 * 3600);
});
