import { textFor } from '@passada/domain/text';

import { inventOuting } from '../../dev/samples/outing.js';
import english from '../../src/data/en/raceDay.js';
import portuguese from '../../src/data/pt/raceDay.js';
import { flawsOf } from '../support/layout.js';
import { finishRecording, goOnFor, startRecording } from '../support/recording.js';
import { enterRace, MARATHONER, syncRuns, upload } from '../support/review/athletes.js';
import { expect, test } from './fixtures.js';

const [MONDAY, EVE, DAY] = ['2027-01-04', '2027-01-09', '2027-01-10'];
const NEW_RUNNER = { weeks: 3, kmByWeekday: [2.5, 0, 2.5, 0, 0, 3, 0], speedMps: 2 };

const LANGUAGES = {
  en: { locale: 'en-GB', texts: english.raceDay, keepFit: /^Keep fit/, save: 'Save' },
  pt: { locale: 'pt-BR', texts: portuguese.raceDay, keepFit: /^Manter a forma/, save: 'Salvar' },
};

for (const [language, { locale, texts, keepFit, save }] of Object.entries(LANGUAGES)) {
  const t = textFor(language);

  async function onTheEve(app, server, { profile, history, race }) {
    const athlete = await server.newAthlete(profile);
    await athlete.patch('/v1/me/preferences', { language });
    await syncRuns(athlete, { ...history, until: MONDAY });
    await enterRace(athlete, { ...race, date: DAY });
    await server.travelTo(`${EVE}T20:00:00Z`);
    await app.signIn(athlete.email);
    await app.tap(new RegExp(`^${texts.tomorrow}`));
    await expect(app.role('table', texts.pacing)).toBeVisible();
    await expect(app.button(texts.start)).toHaveCount(0);
    return athlete;
  }

  async function onTheDay(app) {
    await app.travelTo(`${DAY}T10:00:00Z`);
    await app.open();
    await app.tap(new RegExp(`^${texts.today}`));
  }

  async function toTheNextGoal(app, athlete, name) {
    await expect(app.role('heading', texts.recovery)).toBeVisible();
    await app.tap(texts.nextGoal);
    await app.choose(keepFit);
    await app.tap(save);
    await app.tap(/^Progress|^Evolução/);
    expect((await athlete.get('/v1/me')).body.profile.goal).toBe('keepFit');
    await app.tap(new RegExp(`^${name}`));
    await expect(app.role('heading', texts.result)).toBeVisible();
  }

  test.describe(`in ${language}`, () => {
    test.use({ locale });

    test('a new runner’s first 5 km goes from the eve to the next goal', async ({
      app,
      page,
      server,
    }) => {
      const athlete = await onTheEve(app, server, {
        profile: { goal: 'startRunning', daysPerWeek: 3 },
        history: NEW_RUNNER,
        race: { name: 'Volta do Parque', distanceM: 5000 },
      });
      await expect(app.text(/^(Run|Corra) \d+ min/)).toBeVisible();
      await app.role('checkbox', texts.checks.runKit).click();

      await onTheDay(app);
      await expect(app.role('checkbox', texts.checks.runKit)).toBeChecked();
      await page.context().setOffline(true);
      await app.tap(texts.start);
      await startRecording(app);
      await goOnFor(page, 1700);
      await finishRecording(app);
      await expect(app.role('heading', 'Volta do Parque')).toBeVisible();
      await expect(app.text(t('review.findings.raced'))).toBeVisible();

      await page.context().setOffline(false);
      await expect(app.text(t('review.findings.first', { kilometres: 5 }))).toBeVisible();
      await app.tap(texts.seeResult);
      await expect(app.text(texts.finishedFirst)).toBeVisible();
      await toTheNextGoal(app, athlete, 'Volta do Parque');
    });

    test('a marathon run with a watch goes from the eve to the next goal', async ({
      app,
      page,
      server,
    }) => {
      const athlete = await onTheEve(app, server, {
        profile: { goal: 'race', daysPerWeek: 5 },
        history: MARATHONER,
        race: { name: 'Porto Alegre', distanceM: 42_195, goalS: 3.75 * 3600 },
      });
      await expect(app.role('cell', '3:45:00')).toBeVisible();
      await expect(app.role('heading', texts.fuel)).toBeVisible();

      await onTheDay(app);
      await expect(app.button(texts.start)).toBeVisible();
      await upload(athlete, DAY, inventOuting({ durationS: 13_400, speedMps: 3.17, everyS: 5 }));
      await app.travelTo('2027-01-11T12:00:00Z');
      await app.open();
      await app.tap(new RegExp(`${texts.seeResult}$`));

      await app.tap(new RegExp(`^${texts.official}`));
      await page.getByRole('dialog').getByRole('textbox').nth(2).fill('5');
      await app.tap(save);
      await expect(app.text(texts.faster.replace('{{time}}', '1:55'))).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect(await flawsOf(page)).toEqual([]);
      await toTheNextGoal(app, athlete, 'Porto Alegre');
    });
  });
}
