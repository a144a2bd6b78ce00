// Keeps a screen's content on the backdrop, in one column, and clear of the notch and keyboard.
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN } from '../../constants/layout';
import Backdrop from './Backdrop';

export default function Frame({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <Backdrop />
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.column, { paddingTop: top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  column: { flex: 1, ...COLUMN },
});
