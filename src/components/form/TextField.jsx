// A labelled text input, with an optional `unit` at its end.
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../context/theme';
import Text from '../ui/Text';
import Field from './Field';
import { useInputStyles } from './inputStyles';

export default function TextField({ label, hint, error, grow, unit, value, onChange, ...props }) {
  const styles = useInputStyles();
  const { tones, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={tones.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {unit && (
          <Text tone="secondary" maxFontSizeMultiplier={1}>
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}
