// Stands in for the phone's free space, which the dev panel sets.
import { switches } from './panel';

export const disk = { freeBytes: () => (switches.getState().disk === 'roomy' ? 20e9 : 20e6) };
