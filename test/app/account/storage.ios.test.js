import saved from '../../fixtures/stored/format-1/phone.json';
import { accountServer, launch } from './phone';

const only = (marks) => [...new Set(marks)];

async function phoneOf(athleteId, server) {
  const phone = await launch(server);
  await phone.session.open(athleteId);
  await phone.markAll(athleteId);
  phone.disk.set(`upload/${athleteId}/run`, '{}').set(`upload/${athleteId}/run#0`, 'a route');
  return phone;
}

test('nothing carries over to the next athlete, and all waits for the first', async () => {
  const server = accountServer('ana', 'bia');
  const phone = await phoneOf('ana', server);
  phone.usePreferences.setState({ units: 'imperial' });
  await phone.session.signOut();
  expect(only(phone.marks())).toEqual([null]);

  server.accounts.get('bia').profile = null;
  await phone.session.open('bia');
  expect(only(phone.marks())).toEqual([null]);
  expect(phone.usePreferences.getState().units).toBe('metric');
  expect(phone.cache.queryClient.getQueryData(['plan'])).toBeUndefined();
  await phone.markAll('bia');

  await phone.session.end('expired');
  await phone.session.open('ana');
  expect(only((await launch(server, phone.disk)).marks())).toEqual(['ana']);
});

test('deletion leaves no key of the athlete, and every key of another', async () => {
  const phone = await phoneOf('ana', accountServer('ana', 'bia'));
  await phone.session.signOut();
  const anas = new Map(phone.disk);
  await phone.session.open('bia');
  await phone.markAll('bia');

  await phone.session.deleteAccount({ confirm: 'DELETE' });
  await phone.markAll('late');
  expect(phone.disk).toEqual(anas);
});

test.each([
  ['is signed in', (phone) => phone.session.tokenRefused('ana')],
  ['had signed out', (phone) => phone.session.end('signedOut').then(phone.session.forgetDeleted)],
  ['had expired', (phone) => phone.session.end('expired').then(phone.session.forgetDeleted)],
])('a second phone that %s is cleared once it learns of the deletion', async (_, learn) => {
  const server = accountServer('ana');
  const phone = await phoneOf('ana', server);
  server.accounts.delete('ana');
  await learn(phone);
  expect([...phone.disk.keys()]).toEqual([]);
});

test('an expired session keeps unsent workouts, and the settings of a run under way', async () => {
  const phone = await phoneOf('ana', accountServer('ana'));
  await phone.session.tokenRefused('ana');
  expect(phone.useSession.getState()).toMatchObject({ token: null, endReason: 'expired' });
  expect(phone.disk.get('upload/ana/run#0')).toBe('a route');
  expect(only(phone.marks())).toEqual(['ana']);
});

test('a value that was cut short is set aside, and the others open', async () => {
  const server = accountServer('ana');
  const { disk } = await phoneOf('ana', server);
  for (const key of ['preferences/ana', 'cache/ana']) disk.set(key, disk.get(key).slice(0, 20));

  const phone = await launch(server, disk);
  expect(phone.useSession.getState().athleteId).toBe('ana');
  expect(phone.marks().filter((mark) => mark === null)).toHaveLength(1);
  expect(disk.get('unreadable/preferences/ana')).toHaveLength(20);

  await phone.session.deleteAccount({ confirm: 'DELETE' });
  expect([...disk.keys()]).toEqual([]);
});

describe('what release 1.0 stored', () => {
  const server = accountServer(saved.athleteId, 'bia');

  test('belongs to the athlete who is signed in, and to nobody else', async () => {
    const phone = await launch(server, new Map(Object.entries(saved)));
    expect(await phone.athletesOnPhone()).toEqual([saved.athleteId]);
    expect(phone.PAIRED.strap.getState().device.name).toBe('Pulso HR 7A21');
    expect(phone.useRecorderSettings.getState().autoPause).toBe(true);
    expect(phone.useReminderMarks.getState().lastGreetingId).toBe('greeting:2027-01-04');
    expect(phone.currentLink().lastSyncAt).toBe('2027-01-04T12:00:06.323Z');
    expect(phone.cache.queryClient.getQueryData(['plan']).week.days).toHaveLength(7);

    await phone.session.signOut();
    await phone.session.open('bia');
    expect(phone.PAIRED.strap.getState().device).toBeNull();
    expect(phone.useRecorderSettings.getState().autoPause).toBe(false);
  });

  test('passes to no newcomer when nobody is signed in', async () => {
    const { athleteId, ...signedOut } = saved;
    const phone = await launch(server, new Map(Object.entries(signedOut)));
    await phone.session.open('bia');
    expect(phone.useRecorderSettings.getState().autoPause).toBe(false);

    await phone.session.open(athleteId);
    expect(phone.currentLink().lastSyncAt).toBe('2027-01-04T12:00:06.323Z');
  });
});
