// Serves map tiles of an invented town, at addresses shaped like Mapbox's.
import Fastify from 'fastify';

import { seededRandom } from '../samples/outing.js';

const BLOCKS = 4;
const BLOCK_SIZE = 256 / BLOCKS;
const PALETTES = {
  dark: { ground: '#131c30', park: '#14302e', street: '#233049' },
  light: { ground: '#e8edf3', park: '#d3e8d8', street: '#ffffff' },
};

// A corner depends only on its place in the world, so streets join across tiles.
const randomAt = (column, row) =>
  seededRandom(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663));

function drawTile({ theme, x, y }) {
  const { ground, park, street } = PALETTES[theme];
  function corner(across, down) {
    const random = randomAt(x * BLOCKS + across, y * BLOCKS + down);
    return [across, down].map((step) => Math.round((step + (random() - 0.5) * 0.3) * BLOCK_SIZE));
  }

  let [parks, streets] = ['', ''];
  for (let across = -1; across <= BLOCKS; across += 1) {
    for (let down = -1; down <= BLOCKS; down += 1) {
      const sides = `M${corner(across + 1, down)} ${corner(across, down)} ${corner(across, down + 1)}`;
      streets += sides;
      const isPark = randomAt(y * BLOCKS + down, x * BLOCKS + across)() < 0.1;
      if (isPark) parks += `${sides} ${corner(across + 1, down + 1)}Z`;
    }
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 256 256">
    <rect width="256" height="256" fill="${ground}"/><path d="${parks}" fill="${park}"/>
    <path d="${streets}" fill="none" stroke="${street}" stroke-width="3"/></svg>`;
}

export async function startTiles({ host, publicHost }) {
  const site = Fastify({ forceCloseConnections: true });
  site.get('/:theme/:z/:x/:y', ({ params }, reply) =>
    reply
      .type('image/svg+xml')
      .send(drawTile({ theme: params.theme, x: Number(params.x), y: parseInt(params.y, 10) })),
  );
  await site.listen({ host, port: 0 });
  const address = `http://${publicHost}:${site.server.address().port}`;
  return {
    appConfig: { tileUrl: `${address}/{theme}/{z}/{x}/{y}{density}` },
    close: () => site.close(),
  };
}
