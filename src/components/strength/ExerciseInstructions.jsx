// How to do a step, and an exercise's easier and harder forms.
import { useText } from '../../hooks/useText';
import { movementOf } from '../../lib/strength/describe';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const FORM_ICONS = { easier: 'trending-down', harder: 'trending-up' };

export default function ExerciseInstructions({ step }) {
  const { t } = useText();
  return (
    <Stack>
      <Text>{t(`exercises.${movementOf(step)}.how`)}</Text>
      {step.exercise &&
        Object.entries(FORM_ICONS).map(([form, icon]) => (
          <Row key={form} gap="md">
            <IconBadge name={icon} tone="strength" size={32} />
            <Text tone="soft" grow>
              <Text variant="strong">{t(`strength.${form}`)} </Text>
              {t(`exercises.${step.exercise}.${form}`)}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}
