// Where a message is typed. With nothing typed, its button opens voice mode.
import { MAX_MESSAGE_CHARACTERS } from '@passada/domain/coach/message';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyles } from '../../../src/components/form/inputStyles';
import IconButton from '../../../src/components/ui/IconButton';
import Row from '../../../src/components/ui/Row';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../src/constants/layout';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

export default function Composer({ chat, canSend, onSpeak }) {
  const { t } = useText();
  const { tones } = useTheme();
  const field = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasText = chat.draft.trim() !== '';
  const send = () => canSend && hasText && chat.send(chat.draft);

  return (
    <Row style={styles.row}>
      <View style={[field.box, styles.box, isFocused && field.focused]}>
        <TextInput
          multiline
          blurOnSubmit
          enterKeyHint="send"
          aria-label={t('coach.ask')}
          placeholder={t('coach.ask')}
          placeholderTextColor={tones.secondary}
          maxLength={MAX_MESSAGE_CHARACTERS}
          value={chat.draft}
          onChangeText={chat.setDraft}
          onSubmitEditing={send}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[field.input, styles.input]}
        />
      </View>
      {hasText || !onSpeak ? (
        <IconButton
          filled
          icon="arrow-up"
          label={t('coach.send')}
          disabled={!canSend || !hasText}
          onPress={send}
        />
      ) : (
        <IconButton
          filled
          icon="mic"
          label={t('coach.voice.open')}
          disabled={!canSend}
          onPress={onSpeak}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  box: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.largeCard,
  },
  // A phone's input grows with its text by itself. A browser's has to be told to.
  input: { maxHeight: 120, fieldSizing: 'content' },
});
