// A strip of questions to ask with one tap.
import { ScrollView, StyleSheet } from 'react-native';

import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useSuggestedQuestions } from '../questions';

export default function Suggestions({ disabled, onAsk }) {
  const styles = useStyles();
  const questions = useSuggestedQuestions();

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {questions.map(({ text }) => (
        <Touchable key={text} disabled={disabled} style={styles.target} onPress={() => onAsk(text)}>
          <Text variant="label" tone="soft" style={styles.pill}>
            {text}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs },
    content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    pill: {
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.round,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.wash,
    },
  }),
);
