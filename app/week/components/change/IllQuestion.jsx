// How long to rest for an illness.
import IconLine from '../../../../src/components/ui/IconLine';
import { useText } from '../../../../src/hooks/useText';
import { illAnswers } from '../../../../src/lib/plan/changeAnswers';
import Answers from './Answers';

export default function IllQuestion({ propose }) {
  const words = useText();
  return (
    <>
      <Answers
        label={words.t('changeWeek.ill.question')}
        answers={illAnswers(words)}
        disabled={propose.isPending}
        onChoose={({ request }) => propose.mutate(request)}
      />
      <IconLine icon="medkit-outline" text={words.t('changeWeek.ill.hint')} />
    </>
  );
}
