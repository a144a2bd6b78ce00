// Every week to the race with its long session, above the blocks that the weeks belong to.
import { weekStartOf } from '@passada/domain/calendar';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/ui/Card';
import Icon from '../../../../src/components/ui/Icon';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import { RADIUS, SPACE } from '../../../../src/constants/layout';
import { fade } from '../../../../src/constants/themes';
import { themedStyles } from '../../../../src/context/theme';
import { useText } from '../../../../src/hooks/useText';
import { useToday } from '../../../../src/hooks/useToday';
import { seasonOf } from '../../../../src/lib/plan/season';

const TALLEST = 132;
const LABEL_WIDTH = 40;

function Bar({ bar, tallest, label, isRaceWeek }) {
  const styles = useStyles();
  const heightOf = (value) => ({ height: Math.max(2, (TALLEST * value) / tallest) });
  return (
    <View style={styles.column}>
      <View style={styles.above}>
        {isRaceWeek && <Icon name="flag" tone="decision" size={16} />}
        {bar.isLabelled && (
          <Text variant="tiny" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        )}
      </View>
      <View style={[styles.week, styles[bar.when], heightOf(bar.total)]}>
        <View style={[styles.long, heightOf(bar.longest)]} />
      </View>
    </View>
  );
}

function Key({ swatch, label }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={[swatch, styles.swatch]} />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Row>
  );
}

function Block({ block, weekCount, isNow }) {
  const { t } = useText();
  const styles = useStyles();
  return (
    <View style={[styles.block, isNow && styles.blockNow, { flexGrow: weekCount }]}>
      <Text
        variant="tiny"
        tone={isNow ? 'action' : 'soft'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(`plan.blocks.${block}`)}
      </Text>
    </View>
  );
}

export default function SeasonChart({ outlook }) {
  const { t, format } = useText();
  const styles = useStyles();
  const { isByDistance, bars, blocks } = seasonOf(outlook, weekStartOf(useToday()));
  const measure = isByDistance ? 'roughDistance' : 'minutes';
  const tallest = Math.max(1, ...bars.map(({ total }) => total));

  return (
    <Card>
      <Row spread wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('raceScreen.season')}
        </Text>
        <Row wrap style={styles.keys}>
          <Key swatch={styles.week} label={t('raceScreen.weekKey')} />
          <Key
            swatch={styles.long}
            label={t('raceScreen.longKey', format.parts[measure](tallest))}
          />
        </Row>
      </Row>
      <View
        accessible
        role="img"
        aria-label={t('raceScreen.seasonSummary', { peak: format[measure](tallest) })}
        style={styles.bars}
      >
        {bars.map((bar) => (
          <Bar
            key={bar.weekStart}
            bar={bar}
            tallest={tallest}
            label={format.parts[measure](bar.total).value}
            isRaceWeek={bar === bars.at(-1)}
          />
        ))}
      </View>
      <Row gap="xs">
        {blocks.map((each) => (
          <Block key={each.block} {...each} />
        ))}
      </Row>
      <Text variant="caption" tone="secondary">
        {t('raceScreen.seasonNote')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    bars: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, alignItems: 'center', gap: 2 },
    above: { width: LABEL_WIDTH, alignItems: 'center' },
    week: {
      width: '82%',
      justifyContent: 'flex-end',
      borderRadius: 4,
      overflow: 'hidden',
      backgroundColor: theme.glow.blue,
    },
    long: { borderRadius: 3, backgroundColor: theme.isDark ? '#bae6fd' : '#1e3a8a' },
    now: { borderWidth: 1.5, borderColor: theme.tones.text },
    ahead: { opacity: 0.5 },
    keys: { maxWidth: '100%' },
    swatch: { width: 9, height: 9, borderRadius: 2 },
    block: {
      flexBasis: 0,
      minWidth: 58,
      alignItems: 'center',
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.bar,
      backgroundColor: theme.wash,
    },
    blockNow: { backgroundColor: fade(theme.tones.action, 0.14) },
  }),
);
