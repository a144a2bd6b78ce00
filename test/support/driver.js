// Uses the app in a Playwright page the way an athlete does.
import { DEFAULT_SWITCHES } from '../../dev/switches.js';
import { MONDAY_MORNING } from './server.js';

export function createDriver(page, server) {
  server.clock.set(MONDAY_MORNING);
  Object.assign(server.panel.switches, DEFAULT_SWITCHES);

  // Screens under the open one stay in the page, so only what is in sight counts.
  const inSight = (locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *, [inert] *)'));
  const role = (kind, name) => inSight(page.getByRole(kind, { name, exact: true }));
  const tellApp = () =>
    page.evaluate((state) => globalThis.followPassadaPanel?.(state), server.panel.state());

  const app = {
    role,
    text: (text) => inSight(page.getByText(text)),
    field: (label) => inSight(page.getByLabel(label, { exact: true })),
    button: (name) => role('button', name),
    tap: (name) => app.button(name).last().click(),
    choose: (name) => role('radio', name).click(),
    openTab: (name) => role('tab', name).click(),
    open: (path = '/') => page.goto(server.appUrl + path),

    async signIn(email) {
      if (!page.url().startsWith(server.appUrl)) await app.open();
      await app.field(/^E-mail/).fill(email);
      await app.enterCodeFor(email);
    },

    async enterCodeFor(email) {
      await app.tap(/^(Send code|Enviar código)$/);
      const code = app.field(/Six-digit code|Código de seis dígitos/);
      await code.waitFor();
      await code.fill(server.mail.lastCodeFor(email));
      await app.tap(/^(Sign in|Entrar)$/);
      await code.waitFor({ state: 'detached' });
    },

    async signInWith(provider, email) {
      await app.open();
      const opening = page.waitForEvent('popup');
      await app.tap(new RegExp(`^Continu.* ${provider}$`));
      const sheet = await opening;
      await sheet.getByLabel('Sign in to Passada as').fill(email);
      await sheet.getByRole('button').click();
      await app.field(/^E-mail/).waitFor({ state: 'detached' });
    },

    /** Signs in a new athlete who has finished onboarding, and returns their API client. */
    async signInAsNew(profile) {
      const athlete = await server.newAthlete(profile);
      await app.signIn(athlete.email);
      return athlete;
    },

    async travelTo(instant) {
      await server.travelTo(instant);
      await tellApp();
    },

    async setSwitches(values) {
      Object.assign(server.panel.switches, values);
      await tellApp();
    },
  };
  return app;
}
