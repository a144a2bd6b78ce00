// Whether a guided strength session speaks.
import { createPersistedStore } from './persisted';

export const useStrengthVoice = createPersistedStore('strengthVoice', { isOn: true });
