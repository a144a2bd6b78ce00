// Keeps rain, sleeves and pockets from tapping anything, until its button is held.
import { Modal, StyleSheet, View } from 'react-native';

import Row from '../../../src/components/ui/Row';
import { COLUMN, SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useBottomClearance } from '../../../src/hooks/useBottomClearance';
import { useText } from '../../../src/hooks/useText';
import ControlButton from './ControlButton';

const HOLD_MS = 800;
// A screen reader's double tap is deliberate enough.
const READER_ACTIONS = [{ name: 'activate' }];

const stayLocked = () => {};

export default function TouchLock({ onUnlock }) {
  const { t } = useText();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={t('record.locked')}
      onRequestClose={stayLocked}
    >
      <View style={styles.cover}>
        <Row style={[styles.footer, useBottomClearance()]}>
          <ControlButton
            main
            icon="lock-closed"
            label={t('record.unlock')}
            delayLongPress={HOLD_MS}
            accessibilityActions={READER_ACTIONS}
            onPress={stayLocked}
            onLongPress={onUnlock}
            onAccessibilityAction={onUnlock}
          />
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    cover: { flex: 1, justifyContent: 'flex-end' },
    footer: {
      ...COLUMN,
      paddingHorizontal: SPACE.lg,
      paddingTop: SPACE.sm,
      backgroundColor: theme.ground,
    },
  }),
);
