// Everything that can be corrected in one workout, saved together.
import { sourceName } from '@passada/domain/health/origins';

import FormField from '../../../src/components/form/FormField';
import UnsavedGuard from '../../../src/components/form/UnsavedGuard';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import Screen from '../../../src/components/ui/Screen';
import SwitchRow from '../../../src/components/ui/SwitchRow';
import { useText } from '../../../src/hooks/useText';
import { useEditForm } from '../../../src/hooks/workouts/useEditForm';
import DoubtsSheet from './DoubtsSheet';
import FigureFields from './FigureFields';
import TrimCard from './TrimCard';

const SWITCHES = { isRace: 'flag-outline', ignoresHeartRate: 'heart-dislike-outline' };

const SwitchField = ({ label, error, ...props }) => <SwitchRow title={label} {...props} />;

export default function EditForm({ workout, isPending }) {
  const { t } = useText();
  const { form, asks, save, edit, doubts } = useEditForm(workout);
  const distanceHint = workout.chosenDistanceM === null ? 'distanceHint' : 'distanceCorrected';

  return (
    <Screen
      title={t('workouts.edit.action')}
      source={{ text: sourceName(workout, t) }}
      offlineMessage={isPending ? null : t('workouts.edit.offline')}
      footer={
        <>
          <ErrorBanner error={edit.error} />
          <Button label={t('common.save')} busy={edit.isPending} onPress={save} />
        </>
      }
    >
      <FigureFields
        form={form}
        isTyped={asks('durationS')}
        distanceHint={workout.source === 'manual' ? null : t(`workouts.edit.${distanceHint}`)}
      />
      {asks('keptS') && <TrimCard form={form} workout={workout} />}
      <List>
        {Object.keys(SWITCHES)
          .filter(asks)
          .map((name) => (
            <FormField
              key={name}
              form={form}
              name={name}
              as={SwitchField}
              icon={SWITCHES[name]}
              detail={t(`workouts.edit.${name}`)}
            />
          ))}
      </List>
      {doubts && <DoubtsSheet {...doubts} />}
      <UnsavedGuard isDirty={form.formState.isDirty} isSaved={edit.isSuccess} />
    </Screen>
  );
}
