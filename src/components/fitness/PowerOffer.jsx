// An estimate of threshold power, which changes nothing until the athlete takes it.
import { useNavigation } from '@react-navigation/native';

import { useChangeProfile } from '../../hooks/account/useMe';
import { useText } from '../../hooks/useText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Row from '../ui/Row';

export default function PowerOffer({ cycle: { estimatedPowerW, workoutIds } }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const accept = useChangeProfile();
  const power = format.power(estimatedPowerW);
  return (
    <Banner
      tone="decision"
      icon="flash"
      title={t('fitness.power.offer', { power })}
      message={t('fitness.power.offerEffect')}
    >
      <ErrorBanner error={accept.error} />
      <Row gap="md">
        <Button
          grow
          variant="secondary"
          label={t('fitness.power.seeRide')}
          onPress={() => navigate('Workout', { id: workoutIds[0] })}
        />
        <Button
          grow
          label={t('fitness.power.accept', { power })}
          busy={accept.isPending}
          onPress={() => accept.mutate({ thresholdPowerW: estimatedPowerW })}
        />
      </Row>
    </Banner>
  );
}
