// What Suunto's workouts and guides have in common.
import { Trouble } from '../trouble.js';

const PAGE_SIZE = 50;
const MOST_PAGES = 20;

export const ACTIVITY_IDS = {
  run: [1, 22, 53, 103, 115],
  cycle: [2, 10, 52, 99, 114],
  walk: [0, 11, 24, 70],
  strength: [20, 23, 54, 63, 104],
};

export async function everyPage(client, path, query) {
  const items = [];
  for (let count = 0; count < MOST_PAGES; count += 1) {
    const { payload } = await client.json(path, {
      ...query,
      limit: PAGE_SIZE,
      offset: items.length,
    });
    items.push(...payload);
    if (payload.length < PAGE_SIZE) return items;
  }
  throw new Trouble('nonsense');
}
