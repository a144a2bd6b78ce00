import { formatFor } from '@passada/domain/format';
import { textFor } from '@passada/domain/text';

import { suuntoGuides } from '../../../server/vendors/adapters/suuntoGuides.js';
import { everySession, KNOWN_PACES } from '../../support/everySession.js';

function stepsOnWatch(session, language = 'en') {
  const t = textFor(language);
  const scope = { t, format: formatFor({ language, units: 'metric' }), settings: {} };
  const steps = session.steps.map((step) => ({
    ...step,
    name: t(`plan.steps.${step.kind}`),
    lowBpm: 162,
    highBpm: 175,
  }));
  return suuntoGuides.guideFor(scope, {}, { ...session, title: 'A session', steps }).steps;
}

test.each([
  [
    'run',
    { kind: 'speed', low: 3.7, high: 3.85 },
    'targetPace',
    '8:00, 4:20-4:30 /km, 162-175 bpm',
  ],
  ['cycle', { kind: 'power', low: 240, high: 260 }, 'targetPower', '8:00, 240-260 W, 162-175 bpm'],
])('a %s step keeps its band, gains its target and buzzes', (sport, target, type, text) => {
  const [step] = stepsOnWatch({
    sport,
    steps: [{ kind: 'threshold', durationS: 480, zone: 4, target }],
  });
  expect(step.fields).toContainEqual({ type: 'targetHeartRate', min: 162, max: 175 });
  expect(step.fields).toContainEqual({ type, min: target.low, max: target.high });
  expect(step.notification).toEqual({ title: 'Threshold', text });
});

test.each(['en', 'pt'])('in %s, no step of any session has its name cut short', (language) => {
  const t = textFor(language);
  const sessions = everySession(KNOWN_PACES).filter(({ sport }) =>
    ['run', 'cycle'].includes(sport),
  );
  const cutShort = sessions.flatMap((session) =>
    stepsOnWatch(session, language).flatMap(({ title }, index) => {
      const { kind } = session.steps[index];
      const name = t([`watchGuide.shortSteps.${kind}`, `plan.steps.${kind}`]);
      return title.length < name.length ? name : [];
    }),
  );
  expect(sessions.length).toBeGreaterThan(20);
  expect(new Set(cutShort)).toEqual(new Set());
});
