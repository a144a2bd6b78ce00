// A session's steps as blocks: as wide as they are long, as tall and coloured as their zone.
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/theme';
import { useText } from '../../hooks/useText';

function Block({ step, tallest }) {
  const backgroundColor = useTheme().zoneFills[step.zone];
  const height = `${(100 * (step.zone + 0.5)) / (tallest + 0.5)}%`;
  return <View style={[styles.block, { flexGrow: step.durationS, height, backgroundColor }]} />;
}

export default function StepsPicture({ steps, height = 28 }) {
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
        <Block key={position} step={step} tallest={Math.max(3, hardest)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, overflow: 'hidden' },
  block: { flexBasis: 0, minWidth: 2, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
