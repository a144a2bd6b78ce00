// Fills a screen that has nothing to show, and says what to do next. Children are its buttons.
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import Card from './Card';
import IconBadge from './IconBadge';
import Stack from './Stack';
import Text from './Text';

export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Card large>
      <Stack centred style={styles.words}>
        <IconBadge name={icon} tone={tone} size={72} />
        <Text variant="title" role="heading" aria-level={2} centred>
          {title}
        </Text>
        <Text tone="soft" centred>
          {message}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { paddingVertical: SPACE.md } });
