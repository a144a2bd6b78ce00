// A race's name on the brand's gradient, with its `figures` and any children under it.
import { capitalise } from '@passada/domain/format';
import { raceTitle } from '@passada/domain/race/title';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useText } from '../../hooks/useText';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

// Dark enough at both ends for white text, in either theme.
const GRADIENT = { colors: ['#1d4ed8', '#0f766e'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export default function RaceHero({ race, lead, figures = [], children }) {
  const words = useText();
  const { t, format } = words;
  const day = { weekday: capitalise(format.weekday(race.date)), date: format.date(race.date) };
  return (
    <LinearGradient {...GRADIENT} style={styles.hero}>
      <Stack gap="xs">
        <Text variant="label" tone="onFill">
          {lead ?? t('raceDay.day', day)}
        </Text>
        <Text variant="title" tone="onFill" role="heading" aria-level={2}>
          {raceTitle(race, words)}
        </Text>
      </Stack>
      {figures.length > 0 && (
        <Row wrap spread top gap="md">
          {figures.map(({ value, unit, label }) => (
            <Stack key={label} gap="none" accessible>
              <Text variant="figure" tone="onFill">
                {value}
                {unit !== '' && <Text variant="caption" tone="onFill">{` ${unit}`}</Text>}
              </Text>
              <Text variant="label" tone="onFill">
                {label}
              </Text>
            </Stack>
          ))}
        </Row>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.md, padding: SPACE.xl, borderRadius: RADIUS.largeCard },
});
