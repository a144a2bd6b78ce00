// Asks, at the end of an indoor workout, for the distance that the machine shows.
import { numberField, optional } from '@passada/domain/fields';
import { FASTEST_MPS } from '@passada/domain/workouts/vehicles';
import * as yup from 'yup';

import FormField from '../../../src/components/form/FormField';
import NumberField from '../../../src/components/form/NumberField';
import Button from '../../../src/components/ui/Button';
import Sheet from '../../../src/components/ui/Sheet';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

const schemaUpTo = (mostM) =>
  yup.object({ distanceM: optional(numberField(0, mostM, 'distance')) });

export default function DistanceSheet({ onSave, onClose }) {
  const { t } = useText();
  const sport = useRecording((live) => live.sport);
  const mostM = useRecording((live) => live.activeS * FASTEST_MPS[live.sport]);
  const form = useSchemaForm(schemaUpTo(mostM), { distanceM: null });
  const save = form.handleSubmit(onSave);

  return (
    <Sheet title={t('record.distance.title')} onClose={onClose}>
      <FormField
        form={form}
        name="distanceM"
        as={NumberField}
        quantity="distance"
        decimal
        autoFocus
        label={t('record.figures.distance')}
        hint={t('record.distance.hint', { context: sport })}
        onSubmitEditing={save}
      />
      <Button label={t('record.distance.save')} onPress={save} />
    </Sheet>
  );
}
