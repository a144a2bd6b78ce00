// One choice among a few `{ value, label }` options, side by side. `multiple` takes a list of them.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Field from './Field';

const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value].sort();

export default function Segmented({ options, multiple, clearable, value, onChange, ...field }) {
  const styles = useStyles();
  const chosen = multiple ? (value ?? []) : [value];

  function choose(option) {
    if (multiple) onChange(toggled(chosen, option));
    else onChange(clearable && option === value ? null : option);
  }

  return (
    <Field {...field}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={field.label} style={styles.track}>
        {options.map((option) => {
          const isChosen = chosen.includes(option.value);
          return (
            <Touchable
              key={option.value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-label={option.spoken ?? option.label}
              aria-checked={isChosen}
              onPress={() => choose(option.value)}
              style={[styles.segment, isChosen && styles.chosen]}
            >
              <Text
                variant={options.length > 6 ? 'label' : 'strong'}
                tone={isChosen ? 'onFill' : 'soft'}
                centred
              >
                {option.label}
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
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 2,
      padding: 3,
      borderRadius: RADIUS.button,
      backgroundColor: theme.wash,
      borderWidth: 1,
      borderColor: theme.border,
    },
    segment: {
      flexGrow: 1,
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: SPACE.xs,
      borderRadius: RADIUS.button - 3,
    },
    chosen: { backgroundColor: theme.actionFill },
  }),
);
