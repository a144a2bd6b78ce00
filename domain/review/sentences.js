// Each finding as a sentence.
import { describeBest } from '../progress/bests.js';
import { UNITS } from '../units.js';

const NOUNS = {
  block: ['steady', 'threshold', 'sweetSpot', 'racePace'],
  repetition: ['fast', 'surge', 'hill'],
  run: ['run'],
};
// Repetitions that differ by less than this share are told by one length.
const ALIKE = 0.2;

/** What a session's efforts are called: 'block', 'repetition', 'run' or 'effort'. */
export const nounOf = (efforts) =>
  Object.keys(NOUNS).find((noun) => efforts.every(({ kind }) => NOUNS[noun].includes(kind))) ??
  'effort';

/** How far apart two speeds or two powers are: "6 s/km", "12 W". */
function gapBetween(one, other, measure, { format }) {
  if (measure === 'power') return format.power(Math.max(Math.abs(one - other), 1));
  const { size, symbol } = UNITS[format.units].distance;
  return `${format.count(Math.max(Math.abs(size / one - size / other), 1))}\u00a0s/${symbol}`;
}

/** A new runner has no pace to hit. What counts is that the runs were run, and gently. */
function runs({ on, above, planned, time }, t) {
  const count = on + above;
  return [
    t(`review.findings.runs.${count === planned ? 'all' : 'some'}`, { count, planned, time }),
    ...(above > on ? [t('review.findings.runs.tooHard')] : []),
  ].join(' ');
}

function work({ on, above, below, planned, doneS, plannedS }, { t, format }, review) {
  const time = format.roughDuration;
  if (review.verdict === 'partial') {
    return t('review.findings.work.part', { done: time(doneS), planned: time(plannedS) });
  }
  const noun = nounOf(review.efforts);
  if (noun === 'run') return runs({ on, above, planned, time: time(doneS) }, t);
  const sides = { on, above, below };
  const only = Object.keys(sides).find((side) => sides[side] === planned);
  if (planned === 1) return t(`review.findings.work.one.${only}`, { time: time(doneS) });
  const efforts = t(`review.nouns.${noun}`);
  if (only)
    return t(`review.findings.work.all.${only}`, { planned, efforts, context: String(planned) });
  return Object.entries(sides)
    .filter(([, count]) => count > 0)
    .map(([side, count], at) =>
      t(`review.findings.work.${at === 0 ? 'some' : 'rest'}.${side}`, { count, planned, efforts }),
    )
    .join(' ');
}

function repetitions({ count, shortestS, longestS, measure, level }, { t, format }) {
  const write = { speed: format.pace, power: format.power, heart: format.heartRate }[measure];
  const rough = (seconds) => format.roughDuration(10 * Math.round(seconds / 10));
  const time =
    shortestS >= (1 - ALIKE) * longestS
      ? rough((shortestS + longestS) / 2)
      : `${rough(shortestS)}–${rough(longestS)}`;
  return t('review.findings.repetitions', { count, time, level: write(level) });
}

function first({ distanceM }, { t, format }) {
  const keys = [`review.findings.firsts.${distanceM}`, 'review.findings.first'];
  return t(keys, { kilometres: format.count(distanceM / 1000) });
}

function best({ distanceM, durationS }, words) {
  const { name, figure } = describeBest({ kind: 'fastest', distanceM, value: durationS }, words);
  return `${name} · ${figure}`;
}

/** Most findings are one text, with their figures written by what each measures. */
function plain(finding, words) {
  const { t, format } = words;
  const { code, by, measure, share, doneS, plannedS, doneM, plannedM, distanceM } = finding;
  const [one, other] = [finding.earlier ?? finding.low, finding.last ?? finding.high];
  return t(`review.findings.${code}`, {
    ...finding,
    context: by ?? measure,
    ...('share' in finding && { share: format.percent(100 * share) }),
    ...('doneS' in finding && {
      done: format.roughDuration(doneS),
      planned: format.roughDuration(plannedS),
    }),
    ...('doneM' in finding && {
      done: format.shortDistance(doneM),
      planned: format.shortDistance(plannedM),
    }),
    ...('distanceM' in finding && { distance: format.shortDistance(distanceM) }),
    ...(one && { gap: gapBetween(one, other, measure, words) }),
  });
}

const SENTENCES = { work, repetitions, first, best };

export const sentenceOf = (finding, words, review) =>
  (SENTENCES[finding.code] ?? plain)(finding, words, review);
