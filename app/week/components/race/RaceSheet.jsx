// The form for a race, which starts from the fields of `draft`.
import { raceSchema } from '@passada/domain/plan';

import RaceFields from '../../../../src/components/profile/RaceFields';
import Button from '../../../../src/components/ui/Button';
import ErrorBanner from '../../../../src/components/ui/ErrorBanner';
import Sheet from '../../../../src/components/ui/Sheet';
import { useMe } from '../../../../src/hooks/account/useMe';
import { useSaveRace } from '../../../../src/hooks/plan/useRace';
import { useSchemaForm } from '../../../../src/hooks/useSchemaForm';
import { useText } from '../../../../src/hooks/useText';
import { raceAnswersOf } from '../../../../src/lib/goalForm';

export default function RaceSheet({ draft, onClose }) {
  const { t } = useText();
  const { sport } = useMe().data.profile;
  const form = useSchemaForm(raceSchema, raceAnswersOf(draft, sport));
  const save = useSaveRace();

  return (
    <Sheet title={t(draft.date ? 'raceScreen.edit' : 'raceScreen.set')} onClose={onClose}>
      <RaceFields form={form} sport={sport} />
      <ErrorBanner error={save.error} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={form.handleSubmit((race) => save.mutate(race, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
