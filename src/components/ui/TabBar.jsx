// The floating tab bar. An icon fills when its tab is open, and the bar makes way for the keyboard.
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { COLUMN, RADIUS, SPACE, TAB_BAR_HEIGHT } from '../../constants/layout';
import { fade } from '../../constants/themes';
import { themedStyles, useTheme } from '../../context/theme';
import { useHomeBarGap } from '../../hooks/useBottomClearance';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function Tab({ title, icon, isOpen, isLive, onPress }) {
  const tone = isOpen ? 'action' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isOpen}
      onPress={onPress}
      style={useStyles().tab}
    >
      <Icon
        name={isOpen || isLive ? icon : `${icon}-outline`}
        size={23}
        tone={isLive ? 'danger' : tone}
      />
      <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
    </Touchable>
  );
}

export default function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const bottom = useHomeBarGap();
  if (useIsKeyboardOpen()) return null;

  return (
    <View role="navigation" style={[styles.floating, { bottom }]}>
      <BlurView tint={isDark ? 'dark' : 'light'} intensity={40} style={styles.glass}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, position) => (
            <Tab
              key={key}
              {...descriptors[key].options}
              isOpen={position === state.index}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </BlurView>
    </View>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    floating: { position: 'absolute', left: SPACE.md, right: SPACE.md },
    glass: {
      ...COLUMN,
      overflow: 'hidden',
      borderRadius: RADIUS.largeCard,
      borderWidth: 1,
      borderColor: fade(theme.glow.blue, 0.35),
      boxShadow: `0 4px 18px ${fade(theme.actionFill, 0.2)}`,
    },
    tabs: {
      flexDirection: 'row',
      height: TAB_BAR_HEIGHT - 2,
      backgroundColor: fade(theme.surface, 0.94),
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  }),
);
