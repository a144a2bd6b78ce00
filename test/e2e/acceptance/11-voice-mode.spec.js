// A spoken question gets a spoken reply, and its audio is kept nowhere.
import { mkdirSync, readdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLog } from '@passada/server/log';

import { CHROMIUM } from '../../support/browser.js';
import { addWorkout } from '../../support/coach.js';
import { writeVoiceFile } from '../../support/voiceFile.js';
import { startWebApp } from '../../support/webApp.js';
import { test as base, expect } from '../fixtures.js';

const logged = [];

const test = base.extend({
  async launchOptions({ browserName }, provide, { project }) {
    const voice = path.join(project.outputDir, `voice-for-${browserName}.wav`);
    writeVoiceFile(voice);
    const microphone = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${voice}`,
    ];
    await provide({ ...CHROMIUM, args: [...CHROMIUM.args, ...microphone] });
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, provide) {
    const server = await startWebApp({ log: createLog({ write: (line) => logged.push(line) }) });
    await provide(server);
    await server.close();
  },
  // The server runs in this process, so this is where it would put a temporary file.
  // eslint-disable-next-line no-empty-pattern -- as above
  async temporaryFolder({}, provide, testInfo) {
    const usual = tmpdir();
    process.env.TMPDIR = testInfo.outputPath('tmp');
    mkdirSync(tmpdir());
    await provide(tmpdir());
    process.env.TMPDIR = usual;
  },
});

test.use({ permissions: ['microphone'] });

function watchMedia() {
  const { mediaDevices } = navigator;
  const [open, address] = [mediaDevices.getUserMedia.bind(mediaDevices), URL.createObjectURL];
  Object.assign(globalThis, { tracks: [], blobs: [] });
  mediaDevices.getUserMedia = async (wanted) => {
    const stream = await open(wanted);
    globalThis.tracks.push(...stream.getTracks());
    return stream;
  };
  URL.createObjectURL = (blob) => globalThis.blobs[globalThis.blobs.push(address(blob)) - 1];
}

async function everyRow(db) {
  const tables = await db('pg_tables').whereIn('schemaname', ['public', 'pgboss']);
  const rows = tables.map(({ schemaname, tablename }) =>
    db.select(db.raw('one::text')).from(`${schemaname}.${tablename} as one`),
  );
  return JSON.stringify(await Promise.all(rows));
}

test('voice mode speaks its reply, and stores no audio', async ({
  app,
  page,
  server,
  temporaryFolder,
}) => {
  await addWorkout(await app.signInAsNew());
  await app.openTab('Coach');
  await page.evaluate(watchMedia);
  const serverFiles = readdirSync('server', { recursive: true });
  server.speech.willHear('How was my last run?', '', '');

  const upload = page.waitForRequest((request) => request.url().endsWith('/v1/transcriptions'));
  await app.tap('Talk to your coach');
  await expect(app.role('link', '7.21 km')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => globalThis.passadaSpoken[0]))
    .toContain(
      '7.21 kilometres in 40 minutes and 12 seconds, at 5 minutes and 35 seconds per kilometre',
    );

  await expect(app.text('Listening…')).toBeVisible();
  await app.tap('Close voice mode');
  const leftOnPhone = () =>
    page.evaluate(async () => ({
      microphones: globalThis.tracks.filter((track) => track.readyState === 'live').length,
      takes: (await Promise.allSettled(globalThis.blobs.map((blob) => fetch(blob)))).filter(
        (one) => one.value,
      ).length,
      wasRecorded: globalThis.blobs.length >= 2,
    }));
  await expect.poll(leftOnPhone).toEqual({ microphones: 0, takes: 0, wasRecorded: true });

  const sound = Buffer.from((await upload).postDataJSON().audio, 'base64');
  expect(sound.length).toBeGreaterThan(2000);
  expect(server.speech.clips[0].bytes).toBe(sound.length);
  const kept = (await everyRow(server.context.db)) + logged.join('');
  expect(kept).toContain('How was my last run?');
  expect(kept).toContain('/v1/transcriptions');
  for (const encoding of ['base64', 'hex'])
    expect(kept).not.toContain(sound.toString(encoding, 0, 24));
  expect(readdirSync(temporaryFolder)).toEqual([]);
  expect(readdirSync('server', { recursive: true })).toEqual(serverFiles);
});
