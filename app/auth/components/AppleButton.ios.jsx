// Apple's own sign-in button, which App Review asks for. iOS words it and names it to VoiceOver.
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../../src/constants/layout';
import { useTheme } from '../../../src/context/theme';

export default function AppleButton({ disabled, onPress }) {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useTheme().isDark ? WHITE : BLACK}
      cornerRadius={RADIUS.button}
      style={[styles.button, disabled && styles.disabled]}
      onPress={() => !disabled && onPress()}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: TOUCH_TARGET + SPACE.xs },
  disabled: { opacity: 0.5 },
});
