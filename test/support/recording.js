// Records in a Playwright page, with the dev entry's replayed GPS and strap.

/** Lives through `seconds` of the outing at once. */
export const goOnFor = (page, seconds) =>
  page.evaluate((count) => globalThis.skipPassadaReplay(count), seconds);

export async function startRecording(app) {
  await app.tap('Start');
  await app.text('GPS good').waitFor();
}

export async function pairStrap(app) {
  await app.tap('Pair a strap');
  await app.tap(/Pulso HR/);
  await app.text(/^\d+ bpm$/).waitFor();
  await app.tap('Done');
}
