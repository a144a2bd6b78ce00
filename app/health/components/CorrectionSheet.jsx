// Corrects a reading that the athlete typed in.
import { useEffect } from 'react';

import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import { useReadingForm } from '../../../src/hooks/health/useReadingForm';
import { useText } from '../../../src/hooks/useText';
import ReadingFields from './ReadingFields';

export default function CorrectionSheet({ entry, onClose }) {
  const { t } = useText();
  const { form, saving, submit } = useReadingForm(entry.kind, entry);
  useEffect(() => {
    if (saving.isSuccess) onClose();
  }, [saving.isSuccess, onClose]);

  return (
    <Sheet title={t('health.typed.correctTitle')} onClose={onClose}>
      <ReadingFields kind={entry.kind} form={form} />
      <ErrorBanner error={saving.error} />
      <Button label={t('common.save')} busy={saving.isPending} onPress={submit} />
    </Sheet>
  );
}
