// A row of a List. With `onPress` it opens something; children sit at its end.
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../../constants/layout';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

export default function ListRow({ icon, picture, tone, title, detail, children, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={styles.row} {...props}>
      {picture}
      {icon && <IconBadge name={icon} tone={tone} size={36} />}
      <Row wrap style={styles.content}>
        <Stack gap="none" style={styles.words}>
          <Text variant="strong" tone={tone === 'danger' ? tone : 'text'}>
            {title}
          </Text>
          {detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </Stack>
        {children}
      </Row>
      {props.onPress && !props.role && <Icon name="chevron-forward" tone="secondary" size={18} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  content: { flex: 1 },
  // With less room than this left for the words, the children go under them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
});
