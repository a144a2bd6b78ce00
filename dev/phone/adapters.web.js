// What a browser is handed in place of a phone's hardware.
import { backgroundTask } from './backgroundTask';
import { bluetooth } from './bluetooth';
import { consentPage } from './consentPage';
import { cuePlayer } from './cuePlayer';
import { disk } from './disk';
import { files } from './files';
import { healthStore } from './healthStore';
import { identity } from './identity';
import { location } from './location';
import { notifier } from './notifier';
import { secureStore } from './secureStore';
import { speaker } from './speaker';

export const adapters = {
  secureStore,
  speaker,
  backgroundTask,
  healthStore,
  notifier,
  files,
  identity,
  location,
  bluetooth,
  cuePlayer,
  disk,
  consentPage,
};
