// The athlete's sport and calendar. A usual time applies at once, and the rest becomes a proposal.
import { profileFormSchema } from '@passada/domain/profile';

import FormField from '../../src/components/form/FormField';
import NumberField from '../../src/components/form/NumberField';
import UnsavedGuard from '../../src/components/form/UnsavedGuard';
import WeekdaysField from '../../src/components/form/WeekdaysField';
import ScheduleFields from '../../src/components/profile/ScheduleFields';
import SportField from '../../src/components/profile/SportField';
import Button from '../../src/components/ui/Button';
import Card from '../../src/components/ui/Card';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useChangeProfile, useMe } from '../../src/hooks/account/useMe';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';

const FIELDS = ['sport', 'daysPerWeek', 'weekdays', 'longDay', 'usualTime', 'weeklyLimitMin'];
const schema = profileFormSchema.pick(FIELDS);

export default function CalendarScreen() {
  const { t } = useText();
  const { profile } = useMe().data;
  const form = useSchemaForm(
    schema,
    Object.fromEntries(FIELDS.map((name) => [name, profile[name]])),
  );
  const save = useChangeProfile();
  const { isDirty } = form.formState;

  return (
    <Screen
      title={t('thisWeek.menu.calendar.title')}
      source="manual"
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={t('common.save')}
            disabled={!isDirty}
            busy={save.isPending}
            onPress={form.handleSubmit((fields) => save.mutate(fields))}
          />
        </>
      }
    >
      <Text tone="soft">{t('calendarScreen.intro')}</Text>
      <Card>
        <ScheduleFields form={form} />
        <FormField
          form={form}
          name="longDay"
          as={WeekdaysField}
          clearable
          hint={t('calendarScreen.longDayHint')}
        />
        <FormField
          form={form}
          name="weeklyLimitMin"
          as={NumberField}
          unit="min"
          placeholder={t('common.optional')}
          hint={t('calendarScreen.limitHint')}
        />
      </Card>
      <FormField form={form} name="sport" as={SportField} />
      <UnsavedGuard isDirty={isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}
