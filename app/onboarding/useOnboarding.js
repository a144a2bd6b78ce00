// Onboarding's form and the way through its steps. Both are kept on the phone as they change.
import { profileFormSchema } from '@passada/domain/profile';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { BackHandler } from 'react-native';

import { useFinishOnboarding } from '../../src/hooks/account/useFinishOnboarding';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { withGoal } from '../../src/lib/goalForm';
import { useOnboardingDraft } from '../../src/stores/onboarding';
import { FIRST_ANSWERS, stepsFor } from './steps';

const schema = withGoal(profileFormSchema);

const goTo = ({ name }) => useOnboardingDraft.setState({ step: name });
const keep = ({ values }) => useOnboardingDraft.setState({ answers: values });

export function useOnboarding() {
  const form = useSchemaForm(schema, {
    ...FIRST_ANSWERS,
    ...useOnboardingDraft.getState().answers,
  });
  const save = useFinishOnboarding();
  const [goal, sport] = useWatch({ control: form.control, name: ['goal', 'sport'] });
  const stepName = useOnboardingDraft((draft) => draft.step);

  const steps = stepsFor({ goal, sport });
  const step = steps.find(({ name }) => name === stepName) ?? steps[0];
  const position = steps.indexOf(step);
  const [previous = null, next = null] = [steps[position - 1], steps[position + 1]];

  useEffect(() => form.subscribe({ formState: { values: true }, callback: keep }), [form]);

  // Android's back button would otherwise close the app.
  useEffect(() => {
    if (previous === null || process.env.EXPO_OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goTo(previous);
      return true;
    });
    return () => listener.remove();
  }, [previous]);

  const finish = form.handleSubmit(
    (answers) => save.mutate(answers),
    (errors) => goTo(steps.find(({ fields }) => fields.some((field) => field in errors))),
  );

  return {
    form,
    save,
    step,
    progress: { step: position + 1, steps: steps.length },
    isLast: next === null,
    goBack: previous && (() => goTo(previous)),
    goOn: next === null ? finish : async () => (await form.trigger(step.fields)) && goTo(next),
  };
}
