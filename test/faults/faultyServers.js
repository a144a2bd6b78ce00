// Servers on the loopback that misbehave to order, in place of those that Passada calls.
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { text } from 'node:stream/consumers';

function drip(stream, piece) {
  const timer = setInterval(() => stream.write(piece), 100);
  stream.once('close', () => clearInterval(timer));
}

const asJson = (response, status = 200) =>
  response.writeHead(status, { 'content-type': 'application/json' });
const json = (value, status) => (response) => asJson(response, status).end(JSON.stringify(value));

export const HTTP_MANNERS = {
  hangs() {},
  'never finishes': (response) => drip(asJson(response), ' '),
  'hangs up': (response) => response.destroy(),
  'stops halfway': (response) => asJson(response).end('{"choices": [{"mess'),
  'answers with a web page': (response) => response.end('<html>Bad gateway</html>'),
  'answers null': json(null),
  'answers with wrong types': json({ choices: [{ message: { content: 7 } }], text: 7, keys: 7 }),
  'answers with binary': json({ choices: [{ message: { content: 'Good\0work.' } }] }),
  fails: json({ error: 'overloaded' }, 500),
};

export const SMTP_MANNERS = {
  hangs() {},
  'never finishes'(socket) {
    socket.write('220 ready\r\n');
    socket.once('data', () => drip(socket, '250-and more\r\n'));
  },
  'hangs up': (socket) => socket.destroy(),
  'answers with a web page': (socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'),
  fails: (socket) => socket.end('421 overloaded\r\n'),
};

async function listen(server, scheme) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `${scheme}://127.0.0.1:${server.address().port}`,
    close() {
      sockets.forEach((socket) => socket.destroy());
      return once(server.close(), 'close');
    },
  };
}

/** Answers with an empty 200 until `answerWith(manner)`. `bodies` holds what it was sent. */
export async function startFaultyServer(manner = (response) => response.end()) {
  const bodies = [];
  const server = createHttpServer(async (request, response) => {
    bodies.push(await text(request).catch(() => ''));
    manner(response);
  });
  return { ...(await listen(server, 'http')), bodies, answerWith: (next) => (manner = next) };
}

export const startFaultyMail = (manner) => listen(createTcpServer(manner), 'smtp');
