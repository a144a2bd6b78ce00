// The stand-ins for outside servers that `npm run dev` and the browser tests start, besides mail.
import { startIdentity } from './identity.js';
import { startModel } from './model.js';
import { startSpeech } from './speech.js';
import { startTiles } from './tiles.js';
import { VENDOR_STAND_INS } from './vendors/standIns.js';

export const STAND_INS = {
  tiles: startTiles,
  identity: startIdentity,
  model: startModel,
  speech: startSpeech,
  ...VENDOR_STAND_INS,
};
