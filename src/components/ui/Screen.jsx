// The frame of every screen: header with its source line, offline banner, content and footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useText } from '../../hooks/useText';
import Banner from './Banner';
import Frame from './Frame';
import IconButton from './IconButton';
import PullToRefresh from './PullToRefresh';
import ScreenHeader from './ScreenHeader';
import Scroller from './Scroller';
import Stack from './Stack';

function Shortcuts() {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <>
      <IconButton
        icon="watch-outline"
        label={t('common.devices')}
        onPress={() => navigate('Devices')}
      />
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => navigate('Settings')}
      />
    </>
  );
}

/**
 * `source` is a key of the catalogue's `sources`, a `{ text }`, or a list of those.
 * With `scroll={false}`, a list among the children scrolls itself and ends in `useBottomClearance`.
 * `onBack={null}` hides the back button, and `offlineMessage={null}` the offline banner.
 */
export default function Screen({
  title,
  source,
  actions,
  footer,
  scroll = true,
  onBack,
  onRefresh,
  offlineMessage,
  children,
}) {
  const { t } = useText();
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const isOnline = useIsOnline();
  const clearance = useBottomClearance();
  const usualBack = isTab ? null : navigation.goBack;

  return (
    <Frame>
      <ScreenHeader
        title={title}
        source={source}
        onBack={onBack === undefined ? usualBack : onBack}
      >
        {actions}
        {isTab && <Shortcuts />}
      </ScreenHeader>
      {!isOnline && offlineMessage !== null && (
        <Stack style={styles.content}>
          <Banner icon="cloud-offline-outline" message={offlineMessage ?? t('states.offline')} />
        </Stack>
      )}
      {scroll ? (
        <Scroller
          tabIndex={0}
          coveredBelow={footer ? 0 : clearance.paddingBottom}
          contentContainerStyle={[styles.content, !footer && clearance]}
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
          {children}
        </Scroller>
      ) : (
        <Stack grow style={[styles.content, styles.toTheEdge]}>
          {children}
        </Stack>
      )}
      {footer && (
        <Stack gap="sm" style={[styles.footer, clearance]}>
          {footer}
        </Stack>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  toTheEdge: { paddingBottom: 0 },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
