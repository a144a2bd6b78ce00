// Text in one of the type scale's variants and one of the theme's tones.
import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { TYPE } from '../../constants/typography';
import { themedStyles } from '../../context/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

// React Native's Text ignores `aria-live`.
function LiveText(props) {
  useAnnouncement(Children.toArray(props.children).join(''), props.role);
  return <NativeText {...props} />;
}

export default function Text({ variant = 'body', tone = 'text', centred, grow, style, ...props }) {
  const tones = useTones();
  const Base = props['aria-live'] ? LiveText : NativeText;
  return (
    <Base
      // Text that is already large grows less with the phone's setting, so that it still fits.
      maxFontSizeMultiplier={TYPE[variant].fontSize > 20 ? 1.3 : 2}
      style={[
        styles[variant],
        tones[tone],
        styles.wraps,
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const useTones = themedStyles(({ tones }) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tones).map(([name, color]) => [name, { color }])),
  ),
);

const styles = StyleSheet.create({
  ...TYPE,
  wraps: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
