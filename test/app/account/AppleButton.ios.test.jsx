import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';

import AppleButton from '../../../app/auth/components/AppleButton';
import ThemeProvider from '../../../src/context/ThemeProvider';

test('iOS shows Apple’s own button, which takes no tap while a sign-in is under way', () => {
  const onPress = jest.fn();
  for (const disabled of [false, true]) {
    render(<AppleButton disabled={disabled} onPress={onPress} />, { wrapper: ThemeProvider });
    const [nativeView] = screen.UNSAFE_getByType(AppleAuthenticationButton).children;
    nativeView.props.onButtonPress();
  }
  expect(onPress).toHaveBeenCalledTimes(1);
});
