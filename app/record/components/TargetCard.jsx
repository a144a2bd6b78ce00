// The live figure that a step is held to, on a bar that shows its range.
import { StyleSheet, View } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';

const DOT = 22;

function RangeBar({ low, high, share }) {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.track}>
        <View style={styles.range} />
        {share !== null && <View style={[styles.dot, { left: `${100 * share}%` }]} />}
      </View>
      <Row accessible gap="none" style={styles.ends}>
        {[low, high].map((end, index) => (
          <Text key={index} variant="label" tone="secondary" centred grow>
            {end}
          </Text>
        ))}
      </Row>
    </>
  );
}

/** Takes a `gauge` from src/lib/recorder/gauge.js. */
export default function TargetCard({ gauge, isRoomy }) {
  const { figure, tone, verdict, range, note } = gauge;
  return (
    <Card large style={useStyles().card}>
      {figure && (
        <Figure centred variant={isRoomy ? 'figureHuge' : 'figureLarge'} tone={tone} {...figure} />
      )}
      <Text variant={isRoomy ? 'title' : 'heading'} tone={tone} centred>
        {verdict}
      </Text>
      {range && <RangeBar {...range} />}
      {(isRoomy || !range) && (
        <Text tone="soft" centred>
          {note}
        </Text>
      )}
    </Card>
  );
}

// The range is the middle third of the bar, with a figure under each of its ends.
const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingVertical: SPACE.sm },
    track: {
      marginTop: SPACE.md,
      marginBottom: SPACE.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: theme.track,
    },
    range: {
      width: '33.3%',
      height: 10,
      borderRadius: RADIUS.round,
      backgroundColor: theme.glow.green,
    },
    dot: {
      position: 'absolute',
      width: DOT,
      height: DOT,
      marginLeft: -DOT / 2,
      borderRadius: RADIUS.round,
      backgroundColor: theme.tones.text,
    },
    ends: { width: '66.7%', alignSelf: 'center', marginBottom: SPACE.xs },
  }),
);
