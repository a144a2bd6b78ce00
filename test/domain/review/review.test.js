import { formatFor } from '@passada/domain/format';
import { sum } from '@passada/domain/numbers';
import { reviewOf } from '@passada/domain/review';
import { verdictLine } from '@passada/domain/review/line';
import { sentenceOf } from '@passada/domain/review/sentences';
import { LANGUAGES, textFor } from '@passada/domain/text';

import { inventOuting } from '../../../dev/samples/outing.js';
import { everySession, KNOWN_PACES, UNKNOWN_PACES } from '../../support/everySession.js';
import { perform, ZONES } from '../../support/review/perform.js';
import {
  isFound,
  reportOfRecording,
  reviewRecording,
  trials,
} from '../../support/review/trials.js';

const wordsIn = (language) => ({
  t: textFor(language),
  format: formatFor({ language, units: 'metric' }),
});

const sessionOf = (sport, kind, rung = null, paces = KNOWN_PACES) =>
  everySession(paces).find((one) => one.sport === sport && one.kind === kind && one.rung === rung);

const fourByEight = sessionOf('run', 'thresholdBlocks', 7);
const fiveByThree = sessionOf('run', 'intervals', 3);
const easyRun = sessionOf('run', 'easy');

const tidy = (session, manner) => perform(session, { manner, isTidy: true }).recording;
const codesOf = ({ findings }) => findings.map(({ code }) => code);

describe('invented workouts of every family, with no step marks', () => {
  const results = [...trials(Array.from({ length: 60 }, (_, index) => 5001 + index))];

  test('get the right verdict, and have their efforts found', () => {
    expect(results.filter(({ isRight }) => isRight).length).toBeGreaterThanOrEqual(57);
    expect(
      sum(results, ({ found }) => found) / sum(results, ({ efforts }) => efforts),
    ).toBeGreaterThan(0.93);
  });

  test.each(LANGUAGES)('have every finding worded in %s', (language) => {
    const texts = results.flatMap(({ review }) =>
      review.findings.map((finding) => sentenceOf(finding, wordsIn(language), review)),
    );
    expect(texts.length).toBeGreaterThan(results.length);
    expect(texts.filter((text) => /review\.|{{|NaN|undefined|  /.test(text))).toEqual([]);
  });
});

describe('an easy jog', () => {
  const jogs = [1, 2, 3].map((seed) =>
    reportOfRecording(
      inventOuting({ seed, durationS: 44 * 60, speedMps: 2.75, bpm: 140, noiseM: 1 }),
    ),
  );
  const hardRuns = (paces) =>
    everySession(paces).filter(({ sport, zone }) => sport === 'run' && zone > 2);

  test.each([
    ['with targets and a strap', KNOWN_PACES, true],
    ['with targets', KNOWN_PACES, false],
    ['by feel, with a strap', UNKNOWN_PACES, true],
    ['by feel', UNKNOWN_PACES, false],
  ])('over hills never reads as a hard session done, %s', (_, paces, hasStrap) => {
    const passes = (session) => (jog) => {
      const workout = hasStrap ? jog : { ...jog, timeline: { ...jog.timeline, heartRate: null } };
      return ['asPlanned', 'harder'].includes(reviewOf({ workout, session, zones: ZONES }).verdict);
    };
    const passed = hardRuns(paces).filter((session) => jogs.some(passes(session)));
    expect(passed.map(({ kind, rung }) => `${kind} ${rung}`)).toEqual([]);
  });

  test('is easier than intervals even when the guide called every step', () => {
    const review = reviewRecording(tidy(fiveByThree, 'jog'), fiveByThree);
    expect(review).toMatchObject({ verdict: 'easier', efforts: [] });
    expect(codesOf(review)).toEqual(['noEfforts']);
  });
});

describe('laps', () => {
  const { recording, efforts } = perform(fourByEight, { seed: 3 });
  const spansOf = (review) =>
    review.efforts.map(({ startS, durationS }) => [startS, startS + durationS]);
  const truth = efforts.map(({ from, to }) => [from, to]);

  test('of a guided recording are its efforts, to the second', () => {
    expect(spansOf(reviewRecording(recording, fourByEight))).toEqual(truth);
  });

  test('pressed on a watch are too', () => {
    const laps = recording.laps.map((lap) => ({ ...lap, step: null }));
    expect(spansOf(reviewRecording({ ...recording, laps }, fourByEight))).toEqual(truth);
  });

  test('of another session are not taken for this one’s steps', () => {
    const review = reviewRecording(tidy(fiveByThree), sessionOf('run', 'thresholdBlocks', 9));
    expect(review.verdict).toBe('partial');
  });
});

test('recoveries that were paused away leave the repetitions whole', () => {
  const recording = tidy(fiveByThree);
  const pauses = recording.laps.filter(({ step }) => fiveByThree.steps[step].kind === 'recover');
  const review = reviewRecording({ ...recording, laps: [], pauses }, fiveByThree);
  expect([review.verdict, review.efforts.length]).toEqual(['asPlanned', 5]);
});

test('a new runner who runs through the walks has gone harder, not stopped early', () => {
  const nonStop = inventOuting({ durationS: 1500, speedMps: 2.3, bpm: null, hillsM: 0 });
  const review = reviewRecording(nonStop, sessionOf('run', 'runWalk', 2));
  expect(review).toMatchObject({ verdict: 'harder', findings: [{ code: 'noRests' }] });
});

test.each([
  [2, 'You did every run: 5 of 5.', /, 5 of 5 runs as planned\.$/],
  [9, 'You ran 30 min in one go.', /, as planned\.$/],
])('a new runner on stage %i hears of runs, not of targets', (stage, sentence, line) => {
  const session = sessionOf('run', 'runWalk', stage, UNKNOWN_PACES);
  const review = reviewRecording(tidy(session), session);
  expect(sentenceOf(review.findings[0], wordsIn('en'), review)).toBe(sentence);
  expect(verdictLine({ review, workout: { distanceM: 3500 } }, wordsIn('en'))).toMatch(line);
});

test('an easy run that wasn’t says so', () => {
  const review = reviewRecording(tidy(easyRun, 'tooHard'), easyRun);
  expect(review).toMatchObject({ verdict: 'harder', findings: [{ code: 'notEasy', by: 'heart' }] });
});

test('a long run whose heart rate climbed at the same pace tells of its drift', () => {
  const long = sessionOf('run', 'long');
  const recording = inventOuting({ durationS: 6000, speedMps: 2.8, hillsM: 0, everyS: 5 });
  const heartRate = recording.heartRate.map(({ t }) => ({ t, bpm: 130 + t / 280 }));
  expect(codesOf(reviewRecording({ ...recording, heartRate }, long))).toContain('drift');
  expect(codesOf(reviewRecording(recording, long))).toContain('noDrift');
});

describe('an unplanned workout', () => {
  test('has no verdict, but shows its repetitions', () => {
    const { recording, efforts } = perform(fiveByThree, { isTidy: true });
    const review = reviewRecording({ ...recording, laps: [] }, null);
    expect(review.verdict).toBeNull();
    expect(review.findings[0]).toMatchObject({ code: 'repetitions', count: 5 });
    expect(efforts.filter((effort) => !isFound(effort, review.efforts))).toEqual([]);
  });

  test('shows none for hills or for walk breaks', () => {
    const outings = [
      ...[1, 2, 3, 4, 5].map((seed) =>
        inventOuting({ seed, durationS: 3600, hillsM: 30, noiseM: 1 }),
      ),
      ...[0, 3].map((rung) => ({ ...tidy(sessionOf('run', 'runWalk', rung)), laps: [] })),
    ];
    expect(outings.flatMap((outing) => reviewRecording(outing, null).efforts)).toEqual([]);
  });
});

describe('with only totals', () => {
  const typed = (minutes, session) =>
    reviewOf({
      workout: {
        sport: 'run',
        durationS: minutes * 60,
        distanceM: minutes * 200,
        timeline: null,
        laps: null,
      },
      session,
      zones: ZONES,
    });

  test('nothing is claimed', () => {
    expect(typed(44, fourByEight)).toEqual({ verdict: 'done', findings: [], efforts: [] });
  });

  test('only under half the planned time is a session cut short', () => {
    expect(typed(15, easyRun).verdict).toBe('partial');
  });
});

test('a ride with neither power nor heart rate is not judged by its speed', () => {
  const session = sessionOf('cycle', 'thresholdBlocks', 3);
  const recording = { ...tidy(session), power: [], heartRate: [] };
  expect(reviewRecording(recording, session)).toEqual({
    verdict: 'done',
    findings: [],
    efforts: [],
  });
});

test('a recording of a few seconds is reviewed against any session', () => {
  for (const session of everySession()) {
    const blip = inventOuting({ sport: session.sport, durationS: 7 });
    expect(reviewRecording(blip, session).verdict).toBe('partial');
  }
});

test('a day card says how far and how it went', () => {
  const workout = { distanceM: 8600, durationS: 3000 };
  const lineOf = (review) => verdictLine({ review, workout }, wordsIn('en'));
  expect(lineOf(reviewRecording(tidy(easyRun), easyRun))).toBe('8.6 km, kept easy.');
  expect(lineOf(reviewRecording(tidy(fourByEight), fourByEight))).toBe('8.6 km, 3 of 4 on target.');
  expect(lineOf(null)).toBe('8.6 km.');
});
