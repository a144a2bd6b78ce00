// Takes the organiser's time and distance for a race.
import { FINISHED_SHARE, officialSchema } from '@passada/domain/race/result';

import DurationField from '../../../src/components/form/DurationField';
import FormField from '../../../src/components/form/FormField';
import NumberField from '../../../src/components/form/NumberField';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import { useSaveOfficial } from '../../../src/hooks/race/useRaces';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

export default function OfficialSheet({ race, result, onClose }) {
  const { t } = useText();
  const save = useSaveOfficial(race.date);
  // Stretching a recording that died halfway over the whole course would make false bests.
  const hasDistance =
    race.sport !== 'duathlon' && result.distanceM >= FINISHED_SHARE * race.distanceM;
  const knownM = result.officialS === null ? race.distanceM : result.distanceM;
  const form = useSchemaForm(officialSchema, {
    officialS: result.isFinished ? result.durationS : null,
    officialM: hasDistance ? knownM : null,
  });
  const submit = form.handleSubmit((official) => save.mutate(official, { onSuccess: onClose }));

  return (
    <Sheet title={t('raceDay.official')} onClose={onClose}>
      <FormField form={form} name="officialS" as={DurationField} />
      {hasDistance && (
        <FormField
          form={form}
          name="officialM"
          as={NumberField}
          quantity="distance"
          decimal
          hint={t('raceDay.officialDistanceHint')}
        />
      )}
      <ErrorBanner error={save.error} />
      <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
    </Sheet>
  );
}
