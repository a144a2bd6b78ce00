// How hard a workout felt, from 1 to 10. Tapping the chosen number clears it.
import { zoneOfEffort } from '@passada/domain/workouts/load';
import { StyleSheet, View } from 'react-native';

import Field from '../../../src/components/form/Field';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

const EFFORTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export default function EffortField({ value, onChange, ...field }) {
  const styles = useStyles();
  const { t } = useText();
  const zone = zoneOfEffort(value);
  const hint = value
    ? `${t(`zones.names.${zone}`)}. ${t(`zones.talkTest.${zone}`)}`
    : t('workouts.effort.hint');

  return (
    <Field {...field} hint={hint}>
      <View role="radiogroup" aria-label={t('workouts.effort.question')} style={styles.grid}>
        {EFFORTS.map((effort) => (
          <Touchable
            key={effort}
            role="radio"
            aria-label={t('workouts.effort.rating', { effort })}
            aria-checked={effort === value}
            onPress={() => onChange(effort === value ? null : effort)}
            style={[styles.option, effort === value && styles.chosen]}
          >
            <Text
              variant="heading"
              tone={effort === value ? 'onFill' : `zone${zoneOfEffort(effort)}`}
              centred
            >
              {effort}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
    option: {
      flexGrow: 1,
      flexBasis: '17%',
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      borderRadius: RADIUS.button,
      backgroundColor: theme.wash,
    },
    chosen: { backgroundColor: theme.actionFill },
  }),
);
