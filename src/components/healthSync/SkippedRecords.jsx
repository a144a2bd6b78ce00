// The records that a sync had to leave out, and why.
import { useText } from '../../hooks/useText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const EXPLAINED = ['excludedSource', 'impossibleValue', 'impossibleTime'];

const reasonKey = (code) => (EXPLAINED.includes(code) ? `errors.${code}` : 'healthSync.unusable');

export default function SkippedRecords({ count, codes, onClose }) {
  const { t, format } = useText();
  const reasons = [...new Set(codes.map((code) => t(reasonKey(code))))];
  return (
    <Row top role="status">
      <Stack gap="xs" grow>
        <Text variant="strong">
          {t('healthSync.skipped', { count, amount: format.count(count) })}
        </Text>
        {reasons.map((reason) => (
          <Text key={reason} variant="caption" tone="secondary">
            {reason}
          </Text>
        ))}
      </Stack>
      <IconButton icon="close" label={t('healthSync.closeSkipped')} onPress={onClose} />
    </Row>
  );
}
