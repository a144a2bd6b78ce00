// Types in a blood pressure or a weight, for the many cuffs and scales that don't sync.
import UnsavedGuard from '../../src/components/form/UnsavedGuard';
import Button from '../../src/components/ui/Button';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useReadingForm } from '../../src/hooks/health/useReadingForm';
import { useText } from '../../src/hooks/useText';
import ReadingFields from './components/ReadingFields';

export default function AddReadingScreen({ route }) {
  const kind = route.params.kind === 'weight' ? 'weight' : 'bpSys';
  const { t } = useText();
  const { form, saving, submit } = useReadingForm(kind);

  return (
    <Screen
      title={t(`health.typed.add.${kind}`)}
      source="manual"
      offlineMessage={t('health.typed.offline')}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button label={t('common.save')} busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <ReadingFields kind={kind} form={form} />
      <Text variant="caption" tone="secondary" centred>
        {t('health.typed.kept')}
      </Text>
      <UnsavedGuard isDirty={form.formState.isDirty} isSaved={saving.isSuccess} />
    </Screen>
  );
}
