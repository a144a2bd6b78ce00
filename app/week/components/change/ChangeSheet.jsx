// Asks what came up, and turns the answer into a proposal.
import { useState } from 'react';

import Button from '../../../../src/components/ui/Button';
import ErrorBanner from '../../../../src/components/ui/ErrorBanner';
import Sheet from '../../../../src/components/ui/Sheet';
import { useRequestProposal } from '../../../../src/hooks/plan/useProposal';
import { useText } from '../../../../src/hooks/useText';
import { daysOf } from '../../../../src/lib/plan/days';
import AwayQuestion from './AwayQuestion';
import BackQuestion from './BackQuestion';
import ChangeMenu from './ChangeMenu';
import DayQuestion from './DayQuestion';
import IllQuestion from './IllQuestion';
import PainQuestion from './PainQuestion';

const QUESTIONS = { ill: IllQuestion, away: AwayQuestion, pain: PainQuestion, back: BackQuestion };

/** `days` are those that may change. With `opensOn`, a `{ kind, place? }`, it skips its menu. */
export default function ChangeSheet({ plan, days = daysOf(plan), opensOn = null, onClose }) {
  const { t } = useText();
  const [change, setChange] = useState(opensOn);
  const propose = useRequestProposal(onClose);

  if (change === null) {
    return (
      <Sheet title={t('changeWeek.title')} onClose={onClose}>
        <ChangeMenu plan={plan} days={days} onChoose={setChange} />
      </Sheet>
    );
  }

  function backToMenu() {
    propose.reset();
    setChange(null);
  }

  const Question = QUESTIONS[change.kind] ?? DayQuestion;
  return (
    <Sheet title={t(`changeWeek.${change.kind}.title`)} onClose={onClose}>
      <Question change={change} plan={plan} days={days} propose={propose} />
      <ErrorBanner error={propose.error} />
      {opensOn === null && (
        <Button variant="plain" label={t('changeWeek.other')} onPress={backToMenu} />
      )}
    </Sheet>
  );
}
