// A week's three figures. Tapping one charts it.
import { StyleSheet } from 'react-native';

import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

export default function MeasurePicker({ measures, totals, value, onChange }) {
  const { t } = useText();
  const styles = useStyles();
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={t('progress.volume.measure')}>
      {Object.entries(measures).map(([name, { figureOf }]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.option, name === value && styles.chosen]}
        >
          <Figure
            accessible={false}
            variant="figureSmall"
            {...figureOf(totals)}
            label={t(`progress.volume.${name}`)}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      alignItems: 'center',
      paddingVertical: SPACE.sm,
      paddingHorizontal: SPACE.xs,
      borderRadius: RADIUS.button,
      borderWidth: 2,
      borderColor: 'transparent',
      backgroundColor: theme.wash,
    },
    chosen: { borderColor: theme.tones.action },
  }),
);
