// A link to a cited record. It names each figure in our own words, whatever the reply called it.
import { StyleSheet } from 'react-native';

import Icon from '../../../src/components/ui/Icon';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../src/constants/layout';
import { fade } from '../../../src/constants/themes';
import { themedStyles } from '../../../src/context/theme';
import { iconOf } from '../citations';

export default function Citation({ citation, onPress }) {
  const styles = useStyles();
  const shown = citation.figures ?? citation.facts.filter((fact) => fact.isFigure);
  const figures = new Map(shown.map(({ label, text }) => [`${label} ${text}`, { label, text }]));

  return (
    <Touchable role="link" style={styles.citation} onPress={onPress}>
      <Row gap="xs">
        <Icon name={iconOf(citation)} tone="action" size={15} />
        <Text variant="label" tone="action" grow>
          {citation.title}
        </Text>
        <Icon name="chevron-forward" tone="action" size={14} />
      </Row>
      <Row wrap gap="none" style={styles.figures}>
        {[...figures].map(([key, { label, text }]) => (
          <Text key={key} variant="caption" tone="secondary">
            {label} <Text variant="caption">{text}</Text>
          </Text>
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    citation: {
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.button,
      backgroundColor: fade(theme.glow.blue, 0.12),
    },
    figures: { columnGap: SPACE.md },
  }),
);
