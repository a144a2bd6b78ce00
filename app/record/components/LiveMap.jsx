// The map that follows the athlete, as tall as the figures under it allow.
import { clamp } from '@passada/domain/numbers';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import RouteMap from '../../../src/components/map/RouteMap';
import Card from '../../../src/components/ui/Card';
import IconBadge from '../../../src/components/ui/IconBadge';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

const HEIGHT = { least: 110, most: 340, restOfScreen: 530, stepCard: 120 };

export default memo(function LiveMap({ lines, position, isGuided }) {
  const { t } = useText();
  const { top, bottom } = useSafeAreaInsets();
  const taken = top + bottom + HEIGHT.restOfScreen + (isGuided ? HEIGHT.stepCard : 0);
  const height = clamp(useWindowDimensions().height - taken, HEIGHT.least, HEIGHT.most);

  if (position) return <RouteMap lines={lines} position={position} height={height} />;
  return (
    <Card large style={{ minHeight: height }}>
      <Stack grow centred gap="sm">
        <IconBadge name="locate" size={48} />
        <Text tone="soft" centred>
          {t('record.openSky')}
        </Text>
      </Stack>
    </Card>
  );
});
