// The kinds of data that have stopped arriving, and what to do about each cause.
import { useText } from '../../hooks/useText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** `names` fills in the `store` and the `path` to its permissions. */
export default function StoppedKinds({ stopped, names, onForget }) {
  const { t } = useText();
  const nameOf = (kind) => t(kind === 'workout' ? 'healthSync.workoutKind' : `readings.${kind}`);

  return Object.entries(stopped)
    .filter(([, kinds]) => kinds.length > 0)
    .map(([cause, kinds]) => (
      <Row key={cause} top role="status">
        <Stack gap="xs" grow>
          <Text variant="strong" tone="decision">
            {t(`healthSync.stopped.${cause}.title`, { kinds: kinds.map(nameOf).join(', ') })}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`healthSync.stopped.${cause}.advice`, names)}
          </Text>
        </Stack>
        {cause !== 'failed' && (
          <IconButton
            icon="close"
            label={t(`healthSync.stopped.${cause}.close`)}
            onPress={() => onForget(cause)}
          />
        )}
      </Row>
    ));
}
