// Which days the athlete is away: a usual span, or any two dates.
import { proposalRequestSchema } from '@passada/domain/plan';

import FormField from '../../../../src/components/form/FormField';
import MomentField from '../../../../src/components/form/MomentField';
import Button from '../../../../src/components/ui/Button';
import { useSchemaForm } from '../../../../src/hooks/useSchemaForm';
import { useText } from '../../../../src/hooks/useText';
import { awayAnswers } from '../../../../src/lib/plan/changeAnswers';
import Answers from './Answers';

export default function AwayQuestion({ plan: { today }, propose }) {
  const words = useText();
  const { t } = words;
  const form = useSchemaForm(proposalRequestSchema, { kind: 'away', date: today });
  return (
    <>
      <Answers
        label={t('changeWeek.away.question')}
        answers={awayAnswers(today, words)}
        disabled={propose.isPending}
        onChoose={({ request }) => propose.mutate(request)}
      />
      {['date', 'toDate'].map((name) => (
        <FormField
          key={name}
          form={form}
          name={name}
          as={MomentField}
          min={today}
          label={t(`changeWeek.away.${name}`)}
        />
      ))}
      <Button
        label={t('changeWeek.submit')}
        busy={propose.isPending}
        onPress={form.handleSubmit((request) => propose.mutate(request))}
      />
    </>
  );
}
