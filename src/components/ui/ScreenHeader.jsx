// A screen's title, with the "Source: …" line under it and its buttons on either side.
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useText } from '../../hooks/useText';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

export default function ScreenHeader({ title, source, onBack, children }) {
  const { t } = useText();
  const sources = [...new Set([source].flat())].map((name) => name.text ?? t(`sources.${name}`));

  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Stack gap="none" grow>
        <Text variant={onBack ? 'title' : 'display'} role="heading" aria-level={1}>
          {title.replaceAll(' × ', '\u00a0×\u00a0')}
        </Text>
        <Text variant="caption" tone="soft">
          {t('common.source', { sources: [...new Set(sources)].join(', ') })}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
