import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { withDeployment } from '../../faults/deployment.js';

const FORM_HEAD =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.zip"\r\n\r\nPK';

test('a server killed during an import leaves none of the upload on its disk', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'passada-test-'));
  await withDeployment({ env: { TMPDIR: folder } }, async ({ server, newAthlete }) => {
    const { token } = await newAthlete();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    };
    const upload = request(`${server.apiUrl}/v1/workouts/import`, { method: 'POST', headers });
    const ending = new Promise((resolve) => upload.on('response', resolve).on('error', resolve));
    upload.write(FORM_HEAD);
    // Far more than a socket holds, so once it is written the server has saved most of it.
    await new Promise((resolve) => upload.write(randomBytes(2 ** 25), resolve));
    await server.kill();
    expect(await ending).toMatchObject({ code: 'ECONNRESET' });
  });
  expect(await readdir(folder)).toEqual([]);
  await rm(folder, { recursive: true });
});
