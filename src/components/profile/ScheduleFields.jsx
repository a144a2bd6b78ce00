// How many days the athlete trains, which ones and at what time.
import { useText } from '../../hooks/useText';
import FormField from '../form/FormField';
import MomentField from '../form/MomentField';
import Segmented from '../form/Segmented';
import WeekdaysField from '../form/WeekdaysField';

const DAY_COUNTS = [2, 3, 4, 5, 6, 7].map((count) => ({ value: count, label: String(count) }));

export default function ScheduleFields({ form }) {
  const { t } = useText();
  return (
    <>
      <FormField
        form={form}
        name="daysPerWeek"
        as={Segmented}
        options={DAY_COUNTS}
        hint={t('profile.daysHint')}
      />
      <FormField
        form={form}
        name="weekdays"
        as={WeekdaysField}
        multiple
        hint={t('profile.weekdaysHint')}
      />
      <FormField
        form={form}
        name="usualTime"
        as={MomentField}
        mode="time"
        clearable
        hint={t('profile.usualTimeHint')}
      />
    </>
  );
}
