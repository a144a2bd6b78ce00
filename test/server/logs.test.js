import { STAND_INS } from '../../dev/servers/index.js';
import { createLog } from '../../server/log.js';
import { newFullAccount, PERSONAL } from '../support/fillAccount.js';
import { serverForTests } from '../support/serverForTests.js';
import { importFile } from '../support/workoutFiles.js';

const entries = [];
const server = serverForTests({
  standIns: STAND_INS,
  log: createLog({ write: (line) => entries.push(JSON.parse(line)) }),
});

// PostgreSQL quotes the whole row when it fails a check, so these errors are full of personal data.
async function failWhileSaving(athlete) {
  const { db } = server.context;
  for (const table of ['users', 'workouts']) {
    await db.raw('alter table ?? add check (false) not valid', [table]);
  }
  const [workout] = (await athlete.get('/v1/workouts')).body.items;
  await athlete.patch('/v1/me', { weightKg: PERSONAL.weightKg });
  await athlete.patch(`/v1/workouts/${workout.id}`, { note: `${PERSONAL.note}!` });
}

test('the log holds nothing personal, whether requests succeed, are refused or fail', async () => {
  const athlete = await newFullAccount(server);
  const { email, token } = athlete;
  const code = server.mail.lastCodeFor(email);
  const { idToken } = await server.identity.credentialFor('apple', { email });

  await athlete.get('/v1/me/export');
  await athlete.get(`/v1/nowhere/${email}?code=${code}&token=${token}`);
  await server.stranger.post('/v1/auth/social', { provider: 'apple', idToken });
  await importFile(athlete, PERSONAL.note, `${email}.gpx`);
  await failWhileSaving(athlete);

  expect(entries.filter(({ msg }) => msg === 'request failed')).toHaveLength(2);
  const log = JSON.stringify(entries.map(({ time, pid, hostname, ...entry }) => entry));
  const { place, weightKg } = PERSONAL;
  const secrets = [email, token, code, idToken, 'knee', weightKg, place.lat.toFixed(2)];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
