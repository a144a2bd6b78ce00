// The `refreshControl` of a list. It spins until the promise from `onRefresh` settles.
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../context/theme';

export default function PullToRefresh({ onRefresh, ...props }) {
  const { tones } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={tones.action}
      {...props}
    />
  );
}
