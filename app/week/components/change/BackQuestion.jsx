// What must be true before an illness, a pain or a trip is over.
import Button from '../../../../src/components/ui/Button';
import Text from '../../../../src/components/ui/Text';
import { useText } from '../../../../src/hooks/useText';

export default function BackQuestion({ plan: { absence }, propose }) {
  const { t } = useText();
  if (absence === null) return null;
  return (
    <>
      <Text tone="soft">{t(`changeWeek.back.${absence.kind}.question`)}</Text>
      <Button
        label={t(`changeWeek.back.${absence.kind}.yes`)}
        busy={propose.isPending}
        onPress={() => propose.mutate({ kind: 'back' })}
      />
    </>
  );
}
