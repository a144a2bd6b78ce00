// One file's name and status. `action` sits beside them, and children go underneath.
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/ui/Card';
import IconBadge from '../../../src/components/ui/IconBadge';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';

export default function FileCard({ file, icon, tone, status, action, children }) {
  const badge = file.refusal ? { name: 'alert-circle', tone: 'danger' } : { name: icon, tone };
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconBadge {...badge} size={36} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" tone={file.refusal ? 'danger' : 'secondary'}>
            {file.refusal ?? status}
          </Text>
        </Stack>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, paddingVertical: SPACE.md, gap: SPACE.sm },
});
