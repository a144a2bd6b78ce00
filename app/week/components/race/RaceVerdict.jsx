// Whether the time left is enough and, where it isn't, the date or distance that would work.
import Banner from '../../../../src/components/ui/Banner';
import Button from '../../../../src/components/ui/Button';
import { useText } from '../../../../src/hooks/useText';
import { distanceName } from '../../../../src/lib/fitness/describe';

const TONES = { ready: 'good', tight: 'action', tooShort: 'danger' };

/** `onTry` takes the fields of the race that an alternative changes. */
export default function RaceVerdict({
  outlook: { verdict, text, breakText, alternatives },
  onTry,
}) {
  const words = useText();
  const { t, format } = words;
  const { date, distanceM } = alternatives;
  return (
    <Banner tone={TONES[verdict]} message={[breakText, text].filter(Boolean).join(' ')}>
      {date !== null && (
        <Button
          variant="secondary"
          label={t('raceScreen.tryDate', { date: format.dayMonth(date) })}
          onPress={() => onTry({ date, name: null })}
        />
      )}
      {distanceM !== null && (
        <Button
          variant="secondary"
          label={t('raceScreen.tryDistance', { distance: distanceName(distanceM, words) })}
          onPress={() => onTry({ distanceM, name: null, goalS: null })}
        />
      )}
    </Banner>
  );
}
