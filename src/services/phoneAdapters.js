// The phone's real hardware and stores, each behind the small interface that the app uses.
import { secureStore } from './secureStore';
import { speaker } from './speaker';

export const phoneAdapters = { secureStore, speaker };
