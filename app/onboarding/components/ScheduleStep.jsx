// Asks when the athlete can train, and for how long at most from Monday to Friday.
import { WEEKDAYS } from '@passada/domain/calendar';

import FormField from '../../../src/components/form/FormField';
import NumberField from '../../../src/components/form/NumberField';
import ScheduleFields from '../../../src/components/profile/ScheduleFields';
import Card from '../../../src/components/ui/Card';
import { useText } from '../../../src/hooks/useText';
import { isAsked } from '../../../src/lib/goalForm';

const SATURDAY = 5;

const onWorkdays = (minutes) =>
  minutes === null ? null : WEEKDAYS.map((day) => (day < SATURDAY ? minutes : null));

function WorkdayLimitField({ value, onChange, ...props }) {
  return (
    <NumberField
      unit="min"
      value={value?.[0] ?? null}
      onChange={(minutes) => onChange(onWorkdays(minutes))}
      {...props}
    />
  );
}

export default function ScheduleStep({ form }) {
  const { t } = useText();
  return (
    <Card>
      <ScheduleFields form={form} />
      {isAsked('dayLimitsMin', form.getValues()) && (
        <FormField
          form={form}
          name="dayLimitsMin"
          as={WorkdayLimitField}
          label={t('onboarding.schedule.limit')}
          placeholder={t('onboarding.schedule.noLimit')}
          hint={t('onboarding.schedule.limitHint')}
        />
      )}
    </Card>
  );
}
