// The changes that one day allows, on its own screen.
import { useState } from 'react';

import Field from '../../../../src/components/form/Field';
import Button from '../../../../src/components/ui/Button';
import ErrorBanner from '../../../../src/components/ui/ErrorBanner';
import { useRequestProposal } from '../../../../src/hooks/plan/useProposal';
import { useText } from '../../../../src/hooks/useText';
import { allows, needsAnswer, SESSION_CHANGES } from '../../../../src/lib/plan/changeAnswers';
import ChangeSheet from './ChangeSheet';
import ChangeTiles from './ChangeTiles';

export default function SessionChanges({ plan, day }) {
  const { t } = useText();
  const [asked, setAsked] = useState(null);
  const propose = useRequestProposal();
  const kinds = SESSION_CHANGES.filter((kind) => allows(day, kind));
  if (!kinds.length) return null;

  const choose = (kind) =>
    needsAnswer(kind) ? setAsked({ opensOn: { kind } }) : propose.mutate({ kind, date: day.date });

  return (
    <Field label={t('sessionScreen.change')}>
      <ChangeTiles kinds={kinds} disabled={propose.isPending} onChoose={choose} />
      <ErrorBanner error={propose.error} />
      <Button
        variant="plain"
        label={t('sessionScreen.otherChange')}
        onPress={() => setAsked({ opensOn: null })}
      />
      {asked && (
        <ChangeSheet
          plan={plan}
          days={[day]}
          opensOn={asked.opensOn}
          onClose={() => setAsked(null)}
        />
      )}
    </Field>
  );
}
