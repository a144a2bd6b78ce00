// A session's steps as blocks: as wide as they are long, as tall and coloured as their zone.
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/theme';
import { useText } from '../../hooks/useText';

function Marker({ share }) {
  const backgroundColor = useTheme().tones.text;
  return <View style={[styles.marker, { left: `${100 * share}%`, backgroundColor }]} />;
}

function Block({ step, tallest, children }) {
  const backgroundColor = useTheme().zoneFills[step.zone];
  const height = `${(100 * (step.zone + 0.5)) / (tallest + 0.5)}%`;
  return (
    <View style={[styles.slot, { flexGrow: step.durationS }]}>
      <View style={[styles.block, { height, backgroundColor }]} />
      {children}
    </View>
  );
}

/** `place` marks how far the athlete is: the `share` that is done of the step at `index`. */
export default function StepsPicture({ steps, place, height = 28 }) {
  const { t } = useText();
  const hardest = Math.max(...steps.map((step) => step.zone));
  return (
    <View
      accessible
      role="img"
      aria-label={t('sessionScreen.picture', { count: steps.length, zone: hardest })}
      style={[styles.picture, { height }]}
    >
      {steps.map((step, position) => (
        <Block key={position} step={step} tallest={Math.max(3, hardest)}>
          {position === place?.index && <Marker share={place.share} />}
        </Block>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', gap: 2 },
  slot: { flexBasis: 0, minWidth: 2, justifyContent: 'flex-end' },
  marker: {
    position: 'absolute',
    top: -5,
    bottom: -3,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 2,
  },
  block: { borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
