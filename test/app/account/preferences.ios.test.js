import { accountServer, launch } from './phone';

async function twoPhones() {
  const server = accountServer('ana');
  const phones = [await launch(server), await launch(server)];
  for (const phone of phones) await phone.session.open('ana');
  return [server, ...phones];
}

test('opening another phone takes the latest choice, and doesn’t undo it', async () => {
  const [server, first, second] = await twoPhones();
  const choice = { language: 'pt', units: 'imperial' };
  first.usePreferences.setState(choice);
  await first.sync();
  await second.sync();

  expect(server.accounts.get('ana')).toMatchObject(choice);
  expect(second.usePreferences.getState()).toMatchObject(choice);
});

test('a choice made offline is sent later, beside another phone’s', async () => {
  const [server, first, second] = await twoPhones();
  second.usePreferences.setState({ units: 'imperial' });
  await second.sync();
  server.isDown = true;
  first.usePreferences.setState({ theme: 'light' });
  await first.sync();

  server.isDown = false;
  const reopened = await launch(server, first.disk);
  reopened.cache.queryClient.setQueryData(['me'], server.accounts.get('ana'));
  await reopened.sync();
  for (const holder of [server.accounts.get('ana'), reopened.usePreferences.getState()]) {
    expect(holder).toMatchObject({ theme: 'light', units: 'imperial' });
  }
});
