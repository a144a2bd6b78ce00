import { sum } from '@passada/domain/numbers';
import { PROFILE_SPORTS } from '@passada/domain/sports';
import { EXERCISES } from '@passada/domain/strength/exercises';
import { mobilitySession, strengthSession } from '@passada/domain/strength/session';
import {
  currentInterval,
  finish,
  pause,
  resume,
  skip,
  startTimer,
  stepBack,
  tick,
} from '@passada/domain/strength/timer';
import { LANGUAGES, textFor } from '@passada/domain/text';

const seasonOf = (sport) =>
  Array.from({ length: 52 }, (_, weeksDone) =>
    [0, 1].map((slot) => strengthSession({ sport, weeksDone, slot })),
  ).flat();
const exercisesIn = (sessions) =>
  new Set(sessions.flatMap(({ steps }) => steps.flatMap((step) => step.exercise ?? [])));

const everySession = PROFILE_SPORTS.flatMap(seasonOf);

describe('a strength session', () => {
  test('has steps that add up to its minutes, half an hour at most', () => {
    for (const { steps, durationMin } of everySession) {
      expect(sum(steps, (step) => step.durationS)).toBe(durationMin * 60);
      expect(durationMin).toBeLessThanOrEqual(30);
    }
  });

  test('has five different exercises, and the week’s other session has five more', () => {
    for (let at = 0; at < everySession.length; at += 2) {
      expect(exercisesIn(everySession.slice(at, at + 2)).size).toBe(10);
    }
  });

  test('draws on the whole catalogue', () => {
    const used = exercisesIn([...everySession, mobilitySession()]);
    expect(used).toEqual(new Set(Object.keys(EXERCISES)));
  });

  test('gives way before a race to a short routine with none of its exercises', () => {
    const { steps, durationMin } = mobilitySession();
    const loading = exercisesIn(everySession);
    expect(steps.filter((step) => loading.has(step.exercise))).toEqual([]);
    expect(sum(steps, (step) => step.durationS)).toBe(durationMin * 60);
    expect(durationMin).toBe(10);
  });

  test('has no jumps for walkers, nor for anyone in their first eight weeks', () => {
    const firstWeeks = PROFILE_SPORTS.flatMap((sport) => seasonOf(sport).slice(0, 16));
    const exercises = exercisesIn([...firstWeeks, ...seasonOf('walk')]);
    expect(exercises).not.toContain('squatJump');
    expect(exercises).not.toContain('pogoHops');
  });

  test.each([
    [0, { exercise: 'calfRaise', sets: 2, reps: 12 }],
    [3, { exercise: 'calfRaise', sets: 2, reps: 15 }],
    [7, { exercise: 'calfRaise', sets: 3, reps: 20 }],
    [8, { exercise: 'singleLegCalfRaise', sets: 3, reps: 8, eachSide: true }],
    [500, { exercise: 'singleLegCalfRaise', sets: 3, reps: 15 }],
  ])('after %i weeks has grown to %j', (weeksDone, step) => {
    expect(strengthSession({ sport: 'run', weeksDone, slot: 0 }).steps[2]).toMatchObject(step);
  });

  test.each(LANGUAGES)('says what it is for in %s', (language) => {
    for (const focus of new Set(everySession.map((session) => session.focus))) {
      expect(textFor(language)(`strength.focus.${focus}`)).toMatch(/, .+\.$/);
    }
  });
});

describe('the timer', () => {
  const session = strengthSession({ sport: 'run', weeksDone: 0, slot: 0 });
  const at = (seconds) => new Date(seconds * 1000);
  const after = (seconds) => tick(startTimer(session.steps, at(0)), at(seconds));

  test('finds its place after minutes without a tick', () => {
    expect(currentInterval(after(119)).phase).toBe('warmUp');
    expect(currentInterval(after(120)).phase).toBe('getReady');
    expect(currentInterval(after(215))).toMatchObject({ phase: 'work', set: 2 });
  });

  test('times each side of a one-sided exercise', () => {
    const firstSet = after(0).timeline.filter(({ step, set }) => step.eachSide && set === 1);
    expect(firstSet).toMatchObject([
      { phase: 'getReady' },
      { phase: 'work', side: 'left' },
      { phase: 'changeSide' },
      { phase: 'work', side: 'right' },
    ]);
  });

  test('counts neither a pause nor what was skipped', () => {
    const resumed = resume(tick(pause(after(10)), at(600)));
    const timer = tick(skip(resumed), at(605));
    expect(timer).toMatchObject({ activeMs: 15_000, positionMs: 125_000 });
    expect(finish(timer).activeMs).toBe(15_000);
    expect(currentInterval(finish(timer))).toBeNull();
  });

  test('stops at the end, however long the phone was left', () => {
    expect(after(36_000).activeMs).toBe(session.durationMin * 60_000);
  });

  test('keeps going when the phone’s clock is set back', () => {
    expect(tick(tick(after(50), at(-3600)), at(-3590)).positionMs).toBe(60_000);
  });

  test('goes back to the start of an interval, then to the one before', () => {
    const restarted = stepBack(after(160));
    expect(restarted.positionMs).toBe(150_000);
    expect(stepBack(restarted).positionMs).toBe(120_000);
    expect(stepBack(after(1)).positionMs).toBe(0);
  });
});
