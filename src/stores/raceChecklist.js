// What the athlete has ticked off for the race on `date`.
import { createPersistedStore } from './persisted';

export const useRaceChecklist = createPersistedStore('raceChecklist', { date: null, ticked: [] });
