// How hard a workout felt, from 1 to 10, as one row that fills up. Tapping the chosen one clears it.
import { zoneOfEffort } from '@passada/domain/workouts/load';
import { StyleSheet, View } from 'react-native';

import Field from '../../../src/components/form/Field';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '../../../src/constants/layout';
import { THEME_COLOURS } from '../../../src/constants/themes';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

const EFFORTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export default function EffortField({ value, onChange, ...field }) {
  const styles = useStyles();
  const { t } = useText();
  const zone = zoneOfEffort(value);
  const hint = value
    ? `${value} · ${t(`zones.names.${zone}`)}. ${t(`zones.talkTest.${zone}`)}`
    : t('workouts.effort.hint');

  return (
    <Field {...field} hint={hint}>
      <View role="radiogroup" aria-label={t('workouts.effort.question')} style={styles.row}>
        {EFFORTS.map((effort) => {
          const isFilled = effort <= (value ?? 0);
          return (
            <Touchable
              key={effort}
              role="radio"
              aria-label={t('workouts.effort.rating', { effort })}
              aria-checked={effort === value}
              onPress={() => onChange(effort === value ? null : effort)}
              style={[styles.option, isFilled && styles[zoneOfEffort(effort)]]}
            >
              <Text variant="tiny" tone="soft" centred style={isFilled && styles.onFill}>
                {effort}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 3 },
    option: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      borderRadius: RADIUS.bar,
      backgroundColor: theme.track,
    },
    ...Object.fromEntries(
      Object.entries(theme.zoneFills).map(([zone, backgroundColor]) => [zone, { backgroundColor }]),
    ),
    // Zone colours are light in both themes.
    onFill: { color: THEME_COLOURS.light.tones.text },
  }),
);
