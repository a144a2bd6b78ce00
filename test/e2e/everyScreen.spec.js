// A tour of the screens and their states. Each one's picture is left in test-results/.
import { SAMPLES } from '../../dev/samples/index.js';
import { liveUntil } from '../../dev/samples/life.js';
import { enlargeText, flawsOf } from '../support/layout.js';
import { tourOnboarding } from '../support/onboarding.js';
import { goOnFor } from '../support/recording.js';
import { newAddress } from '../support/server.js';
import { newShowcase } from '../support/showcase.js';
import { expect, test } from './fixtures.js';

const LOOKS = [
  { width: 320, language: 'pt', theme: 'light', hasLargeText: true },
  { width: 430, language: 'en', theme: 'dark', units: 'imperial' },
];
const FROM_THE_SERVER = [
  '/',
  '/workouts',
  '/coach',
  '/health',
  '/health/sleep',
  '/progress',
  '/race',
  '/first-runs',
  '/goal',
  '/devices',
];
const FROM_THE_PHONE = [
  '/calendar',
  '/calendar/time',
  '/workouts/new',
  '/import',
  '/health/bpSys/add',
  '/settings',
  '/settings/profile',
  '/settings/about',
  '/record',
];

/** A path, and the role and name of what is tapped there. */
const BEHIND_A_TAP = [
  ['/', 'button', /^(Change|Mudar)$/],
  ['/?change=true', 'button', /^(Less time|Menos tempo)$/],
  ['/?change=true', 'button', /^(Move a day|Trocar o dia)$/],
  ['/?change=true', 'button', /^(Feeling ill|Estou doente)$/],
  ['/?change=true', 'button', /^(Away|Vou estar fora)$/],
  ['/?change=true', 'button', /^(Knee|Joelho)$/],
  ['/progress', 'button', /^(From your|Pela sua)/],
  ['/race', 'button', /^Edit/],
  ['/health', 'radio', /^(Day|Dia)$/],
  ['/health', 'radio', /^(Health|Saúde)$/],
  ['/devices', 'button', /^(Which watch|Qual relógio)/],
  ['/devices', 'button', /Suunto/],
  ['/settings', 'button', /^(Delete account|Excluir conta)/],
  ['/record', 'button', /^(Pair a strap|Parear uma cinta)/],
];

test.describe.configure({ timeout: 240_000 });

function tourOf({ app, page }, look) {
  const untilLoaded = () =>
    expect(app.role('progressbar', /^(Loading|Carregando)$/)).toHaveCount(0);
  return {
    async open(path) {
      await app.open(path);
      await app.role('main').waitFor();
      if (look.hasLargeText) await enlargeText(page);
    },
    async inspect(name, { isLoading } = {}) {
      if (!isLoading) await untilLoaded();
      await page.screenshot({ path: test.info().outputPath(`${name.replace(/\W+/g, '_')}.png`) });
      expect.soft(await flawsOf(page), name).toEqual([]);
    },
  };
}

for (const look of LOOKS) {
  const { width, hasLargeText, ...preferences } = look;

  test.describe(`${width} wide, ${Object.values(preferences).join(', ')}`, () => {
    test.use({
      viewport: { width, height: 2 * width },
      locale: look.language,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('signing in and onboarding', async ({ app, page }) => {
      const { open, inspect } = tourOf({ app, page }, look);
      await open('/');
      await inspect('sign-in');
      await app.signIn(newAddress());
      await tourOnboarding(app, inspect);
    });

    test('confirming an address, and a new runner’s screens', async ({ app, page, server }) => {
      const { open, inspect } = tourOf({ app, page }, look);
      const email = newAddress().replace('example.com', 'hotmail.example');
      const [beginner] = SAMPLES;
      const profile = { ...beginner.profile, ...preferences };
      await liveUntil(server, { ...beginner, email, profile }, server.clock.now());
      await app.signInWith('Google', email);
      await open('/confirm');
      await inspect('confirm');
      await app.enterCodeFor(email);
      for (const path of ['/', '/first-runs']) {
        await open(path);
        await inspect(path);
      }
    });

    test('every screen with data', async ({ app, page, server }) => {
      const { open, inspect } = tourOf({ app, page }, look);
      const { email, paths } = await newShowcase(server, preferences);
      await app.signIn(email);
      for (const path of [
        ...FROM_THE_SERVER,
        ...FROM_THE_PHONE,
        ...Object.values(paths),
        `${paths.workout}/edit`,
        '/race/2027-03-14',
        '/health/bpSys',
      ]) {
        await open(path);
        await inspect(path);
      }
      for (const [path, role, name] of [
        ...BEHIND_A_TAP,
        [paths.strength, 'button', /^(Start|Iniciar)/],
      ]) {
        await open(path);
        await app.role(role, name).last().click();
        await inspect(`${path} ${name}`);
      }
      await open('/record');
      await app.tap(/^(Start|Iniciar)$/);
      await app.text(/^GPS (good|bom)/).waitFor();
      await goOnFor(page, 900);
      await inspect('recording');
    });
  });
}

test('every screen while loading, failing, empty and offline', async ({ app, page, context }) => {
  const { open, inspect } = tourOf({ app, page }, {});
  const visitAll = async (state, before) => {
    for (const path of FROM_THE_SERVER) {
      await open(path);
      await before?.();
      await inspect(`${state} ${path}`, { isLoading: state === 'loading' });
      await context.setOffline(false);
    }
  };
  let answer = () => {};
  await page.setViewportSize({ width: 320, height: 640 });
  await page.route(/\/v1\/(?!auth|me$)/, (route) => answer(route));
  await app.signInAsNew();
  await visitAll('loading');

  answer = (route) => route.abort();
  await visitAll('failing', () => app.button('Try again').waitFor());
  answer = (route) => route.continue();
  await visitAll('empty');
  await visitAll('offline', async () => {
    await context.setOffline(true);
    await app.text(/^You’re offline/).waitFor();
  });
});
