// Goes through every step of onboarding as a duathlete with a race, in either language.

/** Calls `inspect(name)` on each step once it is filled in, and stops before Finish. */
export async function tourOnboarding(app, inspect) {
  const steps = {
    goal: () => app.choose(/a race|uma prova/),
    async body() {
      await app.field(/Birth date|nascimento/).fill('1990-06-15');
      await app.field(/Weight|Peso/).fill('70');
      await app.field(/Height|Altura/).fill('1,75');
    },
    sport: () => app.choose(/^Duat/),
    async race() {
      await app.choose('Sprint');
      await app.field(/Race day|Dia da prova/).fill('2027-04-18');
    },
    async training() {
      await app.field(/Threshold power|Potência de limiar/).fill('240');
    },
    schedule: () => app.choose('4'),
    async health() {
      await app.role('switch').first().click();
      await app.tap(/heart rates|meus batimentos/);
    },
    storage: () => app.choose(/GPS/),
    consent: () => app.role('switch').click(),
  };

  for (const [index, [name, answer]] of Object.entries(steps).entries()) {
    await app.text(new RegExp(`${index + 1} (of|de) \\d`)).waitFor();
    await answer();
    await inspect(name);
    if (name !== 'consent') await app.tap(/^Continu(e|ar)$/);
  }
}
