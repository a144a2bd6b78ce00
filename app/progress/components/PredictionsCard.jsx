// Today's race times with their ranges, and how the chosen one has moved.
import { daysBetween } from '@passada/domain/calendar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import LineChart from '../../../src/components/charts/LineChart';
import EvidenceLink from '../../../src/components/fitness/EvidenceLink';
import Card from '../../../src/components/ui/Card';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { themedStyles, useTheme } from '../../../src/context/theme';
import { usePredictionTrend } from '../../../src/hooks/fitness/useFitness';
import { useText } from '../../../src/hooks/useText';
import { describeTrend } from '../../../src/lib/fitness/describe';

// Without some room above and below, a few seconds would look like a cliff.
const ROOM = 0.015;

function Prediction({ prediction, isChosen, onPress }) {
  const { t, format } = useText();
  const styles = useStyles();
  const { distanceM, durationS, lowS, highS } = prediction;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <Text variant="label" tone={isChosen ? 'action' : 'soft'}>
        {t(`fitness.distances.${distanceM}`)}
      </Text>
      <Text variant="figure">{format.raceTime(durationS)}</Text>
      <Text variant="caption" tone="soft">
        {format.raceTime(lowS)}–{format.raceTime(highS)}
      </Text>
    </Touchable>
  );
}

function Trend({ distanceM }) {
  const words = useText();
  const { tones } = useTheme();
  const trend = usePredictionTrend(distanceM);
  const summary = describeTrend(trend, words);
  if (summary === null) return null;

  const dayOf = ({ date }) => daysBetween(trend[0].date, date);
  const times = trend.map(({ durationS }) => durationS);
  const slowAndFast = [Math.max(...times) * (1 + ROOM), Math.min(...times) * (1 - ROOM)];
  return (
    <>
      <LineChart
        height={104}
        series={[
          {
            points: trend.map((point) => [dayOf(point), point.durationS]),
            colour: tones.action,
            dotted: true,
          },
        ]}
        xTicks={[trend[0], trend.at(-1)].map((point) => ({
          value: dayOf(point),
          label: words.format.dayMonthShort(point.date),
        }))}
        yDomain={slowAndFast}
        yTicks={slowAndFast}
        formatY={words.format.raceTime}
        summary={summary}
      />
      <Text tone="soft">{summary}</Text>
    </>
  );
}

export default function PredictionsCard({ run }) {
  const { t } = useText();
  const [chosenM, choose] = useState(run.predictions[0].distanceM);
  return (
    <Card large title={t('fitness.predictions.title')}>
      <Row wrap role="radiogroup" aria-label={t('fitness.predictions.title')}>
        {run.predictions.map((prediction) => (
          <Prediction
            key={prediction.distanceM}
            prediction={prediction}
            isChosen={prediction.distanceM === chosenM}
            onPress={() => choose(prediction.distanceM)}
          />
        ))}
      </Row>
      <Text variant="caption" tone="secondary">
        {t('fitness.predictions.ranges')}
      </Text>
      <Trend distanceM={chosenM} />
      <EvidenceLink run={run} />
    </Card>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    tile: {
      alignSelf: 'stretch',
      flexGrow: 1,
      flexBasis: '40%',
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: theme.border,
    },
    chosen: { borderColor: theme.tones.action, backgroundColor: theme.wash },
  }),
);
