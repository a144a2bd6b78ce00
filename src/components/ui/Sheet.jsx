// A panel that rises over the screen. Render it to open it; `onClose` asks for it to be removed.
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { COLUMN, RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import { useHomeBarGap } from '../../hooks/useBottomClearance';
import { useText } from '../../hooks/useText';
import IconButton from './IconButton';
import Row from './Row';
import Scroller from './Scroller';
import Text from './Text';

export default function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { t } = useText();
  const paddingBottom = useHomeBarGap();

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom }]}>
          <Row style={styles.header}>
            <Text variant="title" role="heading" aria-level={2} grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
    sheet: {
      ...COLUMN,
      maxHeight: '90%',
      borderTopLeftRadius: RADIUS.largeCard,
      borderTopRightRadius: RADIUS.largeCard,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: theme.border,
      backgroundColor: theme.ground,
    },
    header: { padding: SPACE.lg, paddingBottom: SPACE.xs },
    content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  }),
);
