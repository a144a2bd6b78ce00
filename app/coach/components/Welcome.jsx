// What an empty thread shows: what the coach does, and questions to start with.
import { ScrollView, StyleSheet } from 'react-native';

import IconBadge from '../../../src/components/ui/IconBadge';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { useSuggestedQuestions } from '../questions';

export default function Welcome({ disabled, onAsk }) {
  const { t } = useText();
  const questions = useSuggestedQuestions();

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Stack gap="sm" centred>
        <IconBadge name="chatbubbles" size={64} />
        <Text variant="title" role="heading" aria-level={2} centred>
          {t('coach.welcome.title')}
        </Text>
        <Text tone="soft" centred>
          {t('coach.welcome.message')}
        </Text>
      </Stack>
      <List>
        {questions.map(({ icon, text }) => (
          <ListRow
            key={text}
            icon={icon}
            title={text}
            disabled={disabled}
            onPress={() => onAsk(text)}
          />
        ))}
      </List>
      <Text variant="caption" tone="secondary" centred>
        {t('coach.welcome.notMedical')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg, paddingVertical: SPACE.sm },
});
