// The longest unbroken run of each stage: those behind the athlete, today's, and those ahead.
import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/ui/Card';
import Stack from '../../../../src/components/ui/Stack';
import Text from '../../../../src/components/ui/Text';
import { RADIUS, SPACE } from '../../../../src/constants/layout';
import { themedStyles } from '../../../../src/context/theme';
import { useText } from '../../../../src/hooks/useText';

const [LOWEST, TALLEST] = [10, 150];

export default function StageCard({ ladder: { stage, stagesMin, isFinished, fourWeeksAgoMin } }) {
  const { t } = useText();
  const styles = useStyles();
  const minutes = stagesMin[stage - 1];
  const where = t('thisWeek.goal.stage', { number: stage, total: stagesMin.length });

  return (
    <Card large>
      <Stack gap="none">
        <Text variant="label" tone="secondary">
          {isFinished ? t('ladderScreen.finished') : where}
        </Text>
        <Text variant="heading" tone="soft">
          <Text variant="figureHuge">{minutes}</Text>{' '}
          {t('ladderScreen.unbroken', { count: minutes })}
        </Text>
        {fourWeeksAgoMin !== null && fourWeeksAgoMin < minutes && (
          <Text tone="soft">{t('ladderScreen.before', { minutes: fourWeeksAgoMin })}</Text>
        )}
      </Stack>
      <View accessible role="img" aria-label={where} style={styles.stages}>
        {stagesMin.map((stageMin, at) => (
          <Stack key={stageMin} gap="xs" grow>
            <Text
              variant="tiny"
              tone={at < stage ? 'text' : 'secondary'}
              centred
              maxFontSizeMultiplier={1.2}
            >
              {stageMin}
            </Text>
            <View
              style={[
                styles.stage,
                at < stage && (at + 1 === stage && !isFinished ? styles.now : styles.behind),
                { height: LOWEST + ((TALLEST - LOWEST) * stageMin) / stagesMin.at(-1) },
              ]}
            />
          </Stack>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    stages: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
    stage: { borderRadius: RADIUS.bar, backgroundColor: theme.track },
    behind: { backgroundColor: theme.zoneFills[3] },
    now: { backgroundColor: theme.glow.blue },
  }),
);
