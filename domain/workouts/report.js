// A workout's whole report: its entry, with the analysis and the copies behind it.
import { analyseCopy, analysisOf } from './analyse.js';
import { combineCopies } from './combine.js';
import { NO_CORRECTIONS, NO_EDITS } from './edits.js';
import { deriveEntry } from './entry.js';
import { powerZoneSecondsOf } from './load.js';
import { rankCopies, WHOLE_SHARE } from './ranking.js';
import { withOverlap } from './remainder.js';

// What is too fast from its first minutes has the wrong sport, not a wrong end.
const SHORTEST_SUGGESTED_S = 300;

/** `suggestedS` is where the workout seems to have ended before a drive, or null. */
function trimOf(entry, copies, { drivenFromS, untrimmedS }) {
  if (!copies.some(({ source, figures }) => source === 'phone' || figures.hasSamples)) return null;
  const [longest] = rankCopies(copies, null);
  return {
    durationS: withOverlap(entry).durationS,
    untrimmedS: Math.max(longest.figures.durationS, untrimmedS ?? 0),
    suggestedS: drivenFromS !== null && drivenFromS >= SHORTEST_SUGGESTED_S ? drivenFromS : null,
  };
}

function describeCopy(copy, entry) {
  const { source, origin, sport, startAt } = copy;
  const { durationS, distanceM, avgHr } = copy.figures;
  const isWhole = copy.isWhole && durationS >= WHOLE_SHARE * withOverlap(entry).durationS;
  return { source, origin, sport, startAt, isWhole, durationS, distanceM, avgHr };
}

/** A ride from before the athlete had a threshold gets its power zones from `thresholdNowW`. */
export function assembleReport({ entry, copies, detail, laps, thresholdNowW = null }) {
  const { wattSeconds, drivenFromS, untrimmedS, ...drawn } = detail;
  const ranked = rankCopies(copies, entry.trimmedAt);
  const thresholdPowerW = entry.basis.thresholdPowerW ?? thresholdNowW;
  const trim = trimOf(entry, ranked, { drivenFromS, untrimmedS });
  return {
    ...entry,
    ...drawn,
    laps,
    copies: ranked.map((copy) => describeCopy(copy, entry)),
    thresholdPowerW: wattSeconds && thresholdPowerW,
    powerZoneSeconds: powerZoneSecondsOf({ ...withOverlap(entry), wattSeconds }, thresholdPowerW),
    trim,
    recording: entry.sources.includes('phone') ? trim : null,
  };
}

/** The analysis of one workout's normal copies under its `edits`, and those copies `ranked`. */
export function analyseWorkout(normalCopies, edits) {
  const copies = normalCopies.map((normal) => ({ ...analyseCopy(normal), normal }));
  const ranked = rankCopies(copies, edits.trimmedAt);
  const isAsSent =
    copies.length === 1 &&
    Object.entries(NO_CORRECTIONS).every(([name, none]) => edits[name] === none);
  return { ...(isAsSent ? copies[0] : analysisOf(combineCopies(ranked, edits))), ranked };
}

/** The report and `timeline` of one workout from its normal copies, as the server would make it. */
export function reportOf(normalCopies, basis, someEdits = {}) {
  const edits = { ...NO_EDITS, ...someEdits };
  const { ranked, figures, detail, laps, timeline } = analyseWorkout(normalCopies, edits);
  const entry = deriveEntry({ ranked, figures, basis, edits });
  return { ...assembleReport({ entry, copies: ranked, detail, laps }), timeline };
}
