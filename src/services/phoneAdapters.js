// The phone's real hardware and stores, each behind the small interface that the app uses.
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

export const phoneAdapters = {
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
