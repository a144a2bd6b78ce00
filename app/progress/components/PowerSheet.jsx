// The form for a threshold power that the athlete knows.
import { profileFormSchema } from '@passada/domain/profile';

import FormField from '../../../src/components/form/FormField';
import NumberField from '../../../src/components/form/NumberField';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import { useChangeProfile } from '../../../src/hooks/account/useMe';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

const schema = profileFormSchema.pick(['thresholdPowerW']);

export default function PowerSheet({ thresholdPowerW, onClose }) {
  const { t } = useText();
  const form = useSchemaForm(schema, { thresholdPowerW });
  const save = useChangeProfile();
  return (
    <Sheet title={t('fitness.power.title')} onClose={onClose}>
      <FormField
        form={form}
        name="thresholdPowerW"
        as={NumberField}
        unit="W"
        label={t('fitness.power.meaning')}
      />
      <ErrorBanner error={save.error} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={form.handleSubmit((fields) => save.mutate(fields, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
