// Which of a workout's copies the entry shows, and which it may borrow totals from.
import { VENDORS } from '../devices/catalogue.js';
import { endingAt } from './spans.js';

export const SOURCES = [
  'phone',
  VENDORS.polar,
  VENDORS.suunto,
  VENDORS.whoop,
  'file',
  'healthStore',
  'manual',
];

/** A copy that lasts this share of the longest one covers the whole outing. */
export const WHOLE_SHARE = 0.9;

const bySource = (a, b) => SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source);

/** The later tests only make the order the same however the copies arrived. */
export const longestFirst = (a, b) =>
  b.figures.durationS - a.figures.durationS ||
  a.startAt - b.startAt ||
  bySource(a, b) ||
  (a.externalId < b.externalId ? -1 : 1);

const hasHeartRate = ({ figures }) => Number(figures.bpmSeconds !== null);

/** Best first, each with `isWhole`. Only what comes before `trimmedAt` counts as the outing. */
export function rankCopies(copies, trimmedAt) {
  const shown = copies.filter((copy) => !copy.isReplaced);
  const keptS = (copy) => endingAt(copy, trimmedAt).figures.durationS;
  const longestS = Math.max(...shown.map(keptS));
  return shown
    .map((copy) => ({ ...copy, isWhole: keptS(copy) >= WHOLE_SHARE * longestS }))
    .sort(
      (a, b) =>
        b.isWhole - a.isWhole ||
        hasHeartRate(b) - hasHeartRate(a) ||
        bySource(a, b) ||
        longestFirst(a, b),
    );
}

export const sportOf = (ranked, chosenSport) =>
  chosenSport ?? ranked.find((copy) => copy.sport !== 'other')?.sport ?? 'other';
