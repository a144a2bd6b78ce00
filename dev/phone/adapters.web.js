// What a browser is handed in place of a phone's hardware.
import { secureStore } from './secureStore';
import { speaker } from './speaker';

export const adapters = { secureStore, speaker };
