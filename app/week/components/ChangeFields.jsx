// The questions that each kind of change to the week needs answered.
import FormField from '../../../src/components/form/FormField';
import MomentField from '../../../src/components/form/MomentField';
import NumberField from '../../../src/components/form/NumberField';
import Segmented from '../../../src/components/form/Segmented';
import WeekdaysField from '../../../src/components/form/WeekdaysField';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';

const REST_DAYS = [1, 2, 3, 5, 7].map((days) => ({ value: days, label: String(days) }));

export default function ChangeFields({ kind, form, openDays }) {
  const { t } = useText();
  const among = (days) => ({ as: WeekdaysField, days: days.map((day) => day.date) });
  const anyDate = { as: MomentField, min: useToday() };
  const sessionDay = among(openDays.filter((day) => day.sessions.length > 0));

  const questions = {
    move: { date: sessionDay, toDate: among(openDays) },
    lessTime: { date: sessionDay, minutes: { as: NumberField, unit: 'min' } },
    ill: { days: { as: Segmented, options: REST_DAYS, hint: t('changeWeek.ill.hint') } },
    away: { date: anyDate, toDate: anyDate },
  };

  return Object.entries(questions[kind]).map(([name, props]) => (
    <FormField
      key={name}
      form={form}
      name={name}
      label={t(`changeWeek.${kind}.${name}`)}
      {...props}
    />
  ));
}
