// Offers the higher maximum heart rate that workouts show, when there is one.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Row from '../../../src/components/ui/Row';
import { useMaxHrSuggestion } from '../../../src/hooks/account/useMaxHrSuggestion';
import { useText } from '../../../src/hooks/useText';

export default function MaxHrSuggestion() {
  const { t, format } = useText();
  const { suggestion, change, accept, decline } = useMaxHrSuggestion();
  if (!suggestion) return null;
  const rate = format.heartRate(suggestion.maxHr);

  return (
    <Banner
      tone="decision"
      icon="heart"
      title={t('settings.maxHr.title')}
      message={t('settings.maxHr.message', { rate, date: format.dayMonth(suggestion.date) })}
    >
      <ErrorBanner error={change.error} />
      <Row>
        <Button grow variant="secondary" label={t('settings.maxHr.decline')} onPress={decline} />
        <Button
          grow
          label={t('settings.maxHr.accept', { bpm: format.number(suggestion.maxHr) })}
          busy={change.isPending}
          onPress={accept}
        />
      </Row>
    </Banner>
  );
}
