// How much time each weekday has. History suggests it, and the athlete's word makes it a limit.
import { WEEKDAYS } from '@passada/domain/calendar';
import { capitalise } from '@passada/domain/format';
import { profileFormSchema } from '@passada/domain/profile';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FormField from '../../src/components/form/FormField';
import NumberField from '../../src/components/form/NumberField';
import UnsavedGuard from '../../src/components/form/UnsavedGuard';
import Button from '../../src/components/ui/Button';
import Card from '../../src/components/ui/Card';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import Row from '../../src/components/ui/Row';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useChangeProfile, useMe } from '../../src/hooks/account/useMe';
import { usePlan } from '../../src/hooks/plan/usePlan';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';

const schema = profileFormSchema.pick(['dayLimitsMin']);

function LimitsForm({ suggested }) {
  const { t, format } = useText();
  const confirmed = useMe().data.profile.dayLimitsMin ?? null;
  const [isSuggested] = useState(confirmed === null && suggested !== null);
  const form = useSchemaForm(schema, {
    dayLimitsMin: confirmed ?? suggested ?? WEEKDAYS.map(() => null),
  });
  const save = useChangeProfile();

  return (
    <Screen
      title={t('thisWeek.menu.dayLimits.title')}
      source={isSuggested ? 'calculated' : 'manual'}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={t(isSuggested ? 'dayLimitsScreen.confirm' : 'common.save')}
            busy={save.isPending}
            onPress={form.handleSubmit((fields) => save.mutate(fields))}
          />
        </>
      }
    >
      <Text tone="soft">
        {t(isSuggested ? 'dayLimitsScreen.suggested' : 'dayLimitsScreen.intro')}
      </Text>
      <Card>
        {WEEKDAYS.map((weekday) => {
          const name = capitalise(format.weekday(weekday));
          return (
            <Row key={weekday} wrap>
              <Text variant="strong" style={styles.half}>
                {name}
              </Text>
              <View style={styles.half}>
                <FormField
                  form={form}
                  name={`dayLimitsMin.${weekday}`}
                  as={NumberField}
                  aria-label={name}
                  unit="min"
                  placeholder={t('dayLimitsScreen.noLimit')}
                />
              </View>
            </Row>
          );
        })}
      </Card>
      <UnsavedGuard isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}

export default function DayLimitsScreen() {
  const query = usePlan();
  // The form starts again if the suggestion arrives after it has opened.
  return <LimitsForm key={query.isPending} suggested={query.data?.suggestedDayLimitsMin ?? null} />;
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
