// The map that follows the athlete, in whatever room the figures leave.
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import RouteMap from '../../../src/components/map/RouteMap';
import Card from '../../../src/components/ui/Card';
import IconBadge from '../../../src/components/ui/IconBadge';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

const LEAST_HEIGHT = 140;

export default memo(function LiveMap({ lines, position }) {
  const { t } = useText();
  const [height, setHeight] = useState(LEAST_HEIGHT);

  if (!position) {
    return (
      <Card large style={[styles.room, styles.waiting]}>
        <IconBadge name="locate" size={48} />
        <Text tone="soft" centred>
          {t('record.openSky')}
        </Text>
      </Card>
    );
  }
  return (
    <View style={styles.room} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={StyleSheet.absoluteFill}>
        <RouteMap lines={lines} position={position} height={height} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: LEAST_HEIGHT },
  waiting: { alignItems: 'center', justifyContent: 'center' },
});
