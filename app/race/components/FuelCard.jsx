// Where to eat along a race: at its markers on foot, and by the clock on a bike.
import { StyleSheet, View } from 'react-native';

import ChartHeading from '../../../src/components/charts/ChartHeading';
import Card from '../../../src/components/ui/Card';
import IconBadge from '../../../src/components/ui/IconBadge';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

export default function FuelCard({ fuel: { gramsPerHour, stops }, sport }) {
  const styles = useStyles();
  const { t, format } = useText();
  const isOnFoot = sport === 'run' || sport === 'walk';
  const gramsEach = (gramsPerHour * stops[0].clockS) / 3600;
  return (
    <Card large>
      <ChartHeading
        title={t('raceDay.fuel')}
        note={t('raceDay.fuelRate', { grams: gramsPerHour })}
      />
      <Row wrap gap="none" style={styles.course}>
        {stops.map(({ atM, clockS }) => (
          <Stack key={clockS} gap="xs" style={styles.stop}>
            <Row gap="none">
              <View style={styles.road} />
              <IconBadge name="flash" tone="good" size={30} />
              <View style={styles.road} />
            </Row>
            <Text variant="tiny" tone="soft" centred>
              {isOnFoot ? format.roughDistance(atM) : format.hoursAndMinutes(clockS / 60)}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="caption" tone="secondary">
        {t('raceDay.fuelHow', { grams: gramsEach })}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    course: { rowGap: SPACE.md },
    stop: { flexGrow: 1, minWidth: 42 },
    road: { flex: 1, height: 4, backgroundColor: theme.track },
  }),
);
