// Asks about typed figures that look unlikely, before they are saved.
import Button from '../../../src/components/ui/Button';
import Sheet from '../../../src/components/ui/Sheet';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function DoubtsSheet({ figures, codes, onSave, onClose }) {
  const { t, format } = useText();
  const values = {
    sport: t(`workouts.sportNouns.${figures.sport}`),
    time:
      figures.durationS < 60
        ? `${figures.durationS} s`
        : format.hoursAndMinutes(figures.durationS / 60),
    distance: format.distance(figures.distanceM ?? 0),
    measured: format.distance(figures.measuredM ?? 0),
    heartRate: format.heartRate(figures.avgHr ?? 0),
  };
  return (
    <Sheet title={t('workouts.doubts.title')} onClose={onClose}>
      {codes.map((code) => (
        <Text key={code} tone="soft">
          {t(`workouts.doubts.${code}`, values)}
        </Text>
      ))}
      <Button label={t('workouts.doubts.fix')} onPress={onClose} />
      <Button variant="secondary" label={t('workouts.doubts.save')} onPress={onSave} />
    </Sheet>
  );
}
