// Onboarding: a few questions a step, saved together as the profile at the end.
import { profileFormSchema } from '@passada/domain/profile';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import Button from '../../src/components/ui/Button';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import ProgressBar from '../../src/components/ui/ProgressBar';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useCreateProfile } from '../../src/hooks/account/useMe';
import { useSignOut } from '../../src/hooks/account/useSignOut';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import { FIRST_ANSWERS, STEPS } from './steps';

export default function OnboardingScreen() {
  const { t } = useText();
  const form = useSchemaForm(profileFormSchema, FIRST_ANSWERS);
  const save = useCreateProfile();
  const signOut = useSignOut();
  const [position, setPosition] = useState(0);

  const { name, Questions, fields } = STEPS[position];
  const isLast = position === STEPS.length - 1;
  const progress = t('onboarding.progress', { step: position + 1, steps: STEPS.length });

  // Android's back button would otherwise close the app, and the answers with it.
  useEffect(() => {
    if (position === 0 || process.env.EXPO_OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setPosition(position - 1);
      return true;
    });
    return () => listener.remove();
  }, [position]);

  const finish = form.handleSubmit(
    (profile) => save.mutate(profile),
    (errors) => setPosition(STEPS.findIndex((step) => step.fields.some((field) => errors[field]))),
  );
  const advance = async () => (await form.trigger(fields)) && setPosition(position + 1);

  return (
    <Screen
      key={name}
      title={t(`onboarding.${name}.title`)}
      source="manual"
      onBack={position > 0 ? () => setPosition(position - 1) : null}
      offlineMessage={t('onboarding.offline')}
      footer={
        <>
          {isLast && <ErrorBanner error={save.error} />}
          <Button
            label={t(isLast ? 'onboarding.finish' : 'common.continue')}
            busy={save.isPending}
            onPress={isLast ? finish : advance}
          />
        </>
      }
    >
      <ProgressBar progress={(position + 1) / STEPS.length} label={progress} />
      <Text variant="label" tone="soft">
        {progress}
      </Text>
      <Text tone="soft">{t(`onboarding.${name}.intro`)}</Text>
      <Questions form={form} />
      {position === 0 && (
        <Button variant="plain" label={t('common.signOut')} onPress={signOut.mutate} />
      )}
    </Screen>
  );
}
