// A workout's sport and distance and, if it `isTyped`, its other figures.
import { WORKOUT_SPORTS } from '@passada/domain/sports';
import { useWatch } from 'react-hook-form';

import DurationField from '../../../src/components/form/DurationField';
import FormField from '../../../src/components/form/FormField';
import MomentField from '../../../src/components/form/MomentField';
import NumberField from '../../../src/components/form/NumberField';
import Segmented from '../../../src/components/form/Segmented';
import Card from '../../../src/components/ui/Card';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';

export default function FigureFields({ form, isTyped, distanceHint }) {
  const { t } = useText();
  const today = useToday();
  const hasDistance = useWatch({ control: form.control, name: 'sport' }) !== 'strength';
  const sports = WORKOUT_SPORTS.map((value) => ({ value, label: t(`sports.${value}`) }));
  const optional = t('common.optional');

  return (
    <Card>
      <FormField form={form} name="sport" as={Segmented} options={sports} />
      {isTyped && <FormField form={form} name="durationS" as={DurationField} />}
      {hasDistance && (
        <FormField
          form={form}
          name="distanceM"
          as={NumberField}
          quantity="distance"
          decimal
          placeholder={optional}
          hint={distanceHint}
        />
      )}
      {isTyped && (
        <>
          <FormField form={form} name="workoutDay" as={MomentField} max={today} />
          <FormField form={form} name="workoutTime" as={MomentField} mode="time" />
          <FormField form={form} name="avgHr" as={NumberField} unit="bpm" placeholder={optional} />
        </>
      )}
    </Card>
  );
}
