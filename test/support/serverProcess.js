// A test server in a process of its own, for tests that run under a phone's Jest preset.
import { STAND_INS } from '../../dev/servers/index.js';
import { newAddress, startTestServer } from './server.js';
import { fillWatchRunner } from './watchRunner.js';

const server = await startTestServer({ standIns: STAND_INS });
const email = newAddress();
await fillWatchRunner(await server.signIn(email), server.clock.now());

process.on('message', () => process.send({ code: server.mail.lastCodeFor(email) }));
process.on('disconnect', () => server.close().then(() => process.exit(0)));
process.send({ apiUrl: server.apiUrl, email, now: server.clock.now().getTime() });
