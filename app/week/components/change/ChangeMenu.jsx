// Everything that can come up. Where it hurts is asked here already, which saves a step.
import { PAIN_PLACES } from '@passada/domain/plan';

import { useText } from '../../../../src/hooks/useText';
import { allows, SESSION_CHANGES } from '../../../../src/lib/plan/changeAnswers';
import Answers from './Answers';
import ChangeTiles from './ChangeTiles';

export default function ChangeMenu({ plan, days, onChoose }) {
  const { t } = useText();
  const forDays = SESSION_CHANGES.filter((kind) => days.some((day) => allows(day, kind)));
  const kinds = [...(plan.absence === null ? [] : ['back']), ...forDays, 'ill', 'away'];
  return (
    <>
      <ChangeTiles kinds={kinds} onChoose={(kind) => onChoose({ kind })} />
      <Answers
        label={t('changeWeek.pain.where')}
        answers={PAIN_PLACES.map((place) => ({
          place,
          label: t(`changeWeek.pain.places.${place}`),
        }))}
        onChoose={({ place }) => onChoose({ kind: 'pain', place })}
      />
    </>
  );
}
