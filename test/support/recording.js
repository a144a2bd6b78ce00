// Records in a Playwright page, with the dev entry's replayed GPS and strap.

/** Lives through `seconds` of the outing at once. */
export const goOnFor = (page, seconds) =>
  page.evaluate((count) => globalThis.skipPassadaReplay(count), seconds);

export async function startRecording(app) {
  await app.tap(/^(Start|Iniciar)$/);
  await app.text(/^GPS (good|bom)$/).waitFor();
}

const pairing = (button, device, reading) => async (app) => {
  await app.tap(button);
  await app.tap(device);
  await app.text(reading).waitFor();
  await app.tap('Done');
};

export const pairStrap = pairing('Pair a strap', /Pulso HR/, /^\d+ bpm$/);
export const pairPowerMeter = pairing('Pair a power meter', /Giro Power/, /^\d+ W$/);

export async function finishRecording(app) {
  await app.tap(/^(Pause|Pausar)$/);
  await app.tap(/^(Finish|Concluir)$/);
}
