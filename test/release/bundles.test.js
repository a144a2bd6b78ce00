import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expoCommand } from '../../dev/stack/expo.js';

const MAX_BUNDLE_BYTES = 5_000_000;
const EXPORT_TIMEOUT_MS = 600_000;

let folder;
const readJson = async (file) => JSON.parse(await readFile(path.join(folder, file), 'utf8'));

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'passada-bundles-'));
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  const outputs = ['--no-bytecode', '--source-maps', '--dump-assetmap', '--output-dir', folder];
  const env = { NODE_ENV: 'production', API_URL: 'https://api.passada.example' };
  await promisify(execFile)(...expoCommand(['export', ...platforms, ...outputs], { env }));
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(folder, { recursive: true }));

describe.each(['android', 'ios'])('the %s release', (platform) => {
  const bundlePath = async () => (await readJson('metadata.json')).fileMetadata[platform].bundle;

  test('holds the app, and nothing from dev/, test/ or server/', async () => {
    const { sources } = await readJson(`${await bundlePath()}.map`);
    const ours = sources.filter(
      (source) => source.startsWith('/') && !source.includes('node_modules'),
    );
    const topLevel = new Set(ours.map((source) => source.split('/')[1]));
    topLevel.delete('assets');
    expect([...topLevel].sort()).toEqual(['app', 'domain', 'index.js', 'src']);
  });

  test('is at most 5 MB', async () => {
    const { size } = await stat(path.join(folder, await bundlePath()));
    expect(size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});

test('only the fonts that the screens use are shipped', async () => {
  const assets = Object.values(await readJson('assetmap.json'));
  const fonts = assets.filter((asset) => asset.type === 'ttf').map((asset) => asset.name);
  expect(fonts.sort()).toEqual([
    'Ionicons',
    'Lato_400Regular',
    'Lato_700Bold',
    'Montserrat_700Bold',
    'Oswald_500Medium',
  ]);
});
