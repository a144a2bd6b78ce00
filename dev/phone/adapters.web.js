// What a browser is handed in place of a phone's hardware.
import { secureStore } from './secureStore';

export const adapters = { secureStore };
