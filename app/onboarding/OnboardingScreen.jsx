// Onboarding: the goal, then only what that goal needs, a few questions a step.
import Button from '../../src/components/ui/Button';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import ProgressBar from '../../src/components/ui/ProgressBar';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useText } from '../../src/hooks/useText';
import WayOut from './components/WayOut';
import { useOnboarding } from './useOnboarding';

export default function OnboardingScreen() {
  const { t } = useText();
  const { form, save, step, progress, isLast, goBack, goOn } = useOnboarding();
  const progressText = t('onboarding.progress', progress);

  return (
    <Screen
      key={step.name}
      title={t(`onboarding.${step.name}.title`)}
      source="manual"
      onBack={goBack}
      offlineMessage={t('onboarding.offline')}
      footer={
        <>
          {isLast && <ErrorBanner error={save.error} />}
          <Button
            label={t(isLast ? 'onboarding.finish' : 'common.continue')}
            busy={save.isPending}
            onPress={goOn}
          />
        </>
      }
    >
      <ProgressBar progress={progress.step / progress.steps} label={progressText} />
      <Text variant="label" tone="soft">
        {progressText}
      </Text>
      <Text tone="soft">{t(`onboarding.${step.name}.intro`)}</Text>
      <step.Questions form={form} />
      {step.hasWayOut && <WayOut />}
    </Screen>
  );
}
