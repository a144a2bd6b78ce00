// A sheet's content: says what linking an account shares, and asks for the athlete's agreement.
import { vendorNameOf } from '@passada/domain/devices/catalogue';

import Button from '../../../src/components/ui/Button';
import IconLine from '../../../src/components/ui/IconLine';
import { useText } from '../../../src/hooks/useText';

export default function Consent({ vendor, linking, onDone }) {
  const { t } = useText();
  const brand = vendorNameOf(vendor);
  const named = { vendor: t(`sources.${vendor}`) };
  return (
    <>
      <IconLine icon="download-outline" text={t(`devices.consent.reads.${brand}`)} />
      <IconLine icon="watch-outline" text={t(`devices.consent.notes.${brand}`)} />
      <IconLine icon="chatbubble-ellipses-outline" text={t('devices.consent.use')} />
      <IconLine icon="shield-checkmark-outline" text={t('devices.consent.leave', named)} />
      <Button
        label={t('devices.consent.agree')}
        busy={linking.isBusy}
        onPress={() => linking.connect(vendor, { onSettled: onDone })}
      />
    </>
  );
}
