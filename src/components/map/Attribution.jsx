// The logo and the three links that must be shown over Mapbox's tiles.
import * as Linking from 'expo-linking';
import { Image, Pressable, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../context/services';
import { themedStyles } from '../../context/theme';
import { useText } from '../../hooks/useText';
import Row from '../ui/Row';
import Text from '../ui/Text';

const LINKS = {
  mapbox: 'https://www.mapbox.com/about/maps/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  improve: 'https://www.mapbox.com/map-feedback/',
};
const THUMB_ROOM = { top: 26 };

export default function Attribution() {
  const styles = useStyles();
  const { t } = useText();
  const { mapLogoUrl } = useServices().config;
  return (
    <>
      {mapLogoUrl && <Image aria-label="Mapbox" source={{ uri: mapLogoUrl }} style={styles.logo} />}
      <Row wrap style={styles.credit}>
        {Object.entries(LINKS).map(([name, url]) => (
          <Pressable
            key={name}
            role="link"
            hitSlop={THUMB_ROOM}
            onPress={() => Linking.openURL(url)}
          >
            <Text variant="tiny" tone="secondary" maxFontSizeMultiplier={1.1}>
              {t(`mapCredit.${name}`)}
            </Text>
          </Pressable>
        ))}
      </Row>
    </>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    logo: {
      position: 'absolute',
      zIndex: 1,
      top: SPACE.sm,
      left: SPACE.md,
      width: 100,
      height: 32,
      borderRadius: RADIUS.bar,
    },
    credit: {
      position: 'absolute',
      zIndex: 1,
      right: 0,
      bottom: 0,
      rowGap: 0,
      paddingLeft: SPACE.sm,
      paddingRight: SPACE.xl,
      paddingVertical: 2,
      borderTopLeftRadius: RADIUS.bar,
      backgroundColor: theme.card,
    },
  }),
);
