import { PRIVACY_TOPICS } from '@passada/domain/privacy';
import { textFor } from '@passada/domain/text';

import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests({ env: { OPERATOR_NAME: 'Corre & <Cia>' } });

const pageAt = async (address, language) =>
  String((await server.stranger.get(address, undefined, { 'accept-language': language })).body);

test.each([
  ['/privacy', 'pt-BR,pt;q=0.9', 'pt'],
  ['/privacy?lang=en', 'pt-BR', 'en'],
  ['/privacy', 'de', 'en'],
])('%s for a browser in %s is About’s text in %s', async (address, asked, language) => {
  const page = await pageAt(address, asked);
  for (const topic of PRIVACY_TOPICS) {
    expect(page).toContain(textFor(language)(`privacy.${topic}.text`));
  }
  expect(page).not.toMatch(/privacy\.\w/);
});

test('it names the operator as text, and leaves out a contact that isn’t set', async () => {
  const page = await pageAt('/privacy', 'en');
  expect(page).toContain('run by Corre &amp; &lt;Cia&gt;,');
  expect(page).not.toContain('For any question');
});
