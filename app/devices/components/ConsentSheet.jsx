// Says what linking an account shares, and asks for the athlete's agreement.
import Button from '../../../src/components/ui/Button';
import IconLine from '../../../src/components/ui/IconLine';
import Sheet from '../../../src/components/ui/Sheet';
import { useText } from '../../../src/hooks/useText';

export default function ConsentSheet({ vendor, busy, onAgree, onClose }) {
  const { t } = useText();
  const named = { vendor: t(`sources.${vendor}`) };
  return (
    <Sheet title={t('devices.connectNamed', named)} onClose={onClose}>
      <IconLine icon="download-outline" text={t(`devices.consent.reads.${vendor}`)} />
      <IconLine icon="watch-outline" text={t(`devices.consent.notes.${vendor}`)} />
      <IconLine icon="chatbubble-ellipses-outline" text={t('devices.consent.use')} />
      <IconLine icon="shield-checkmark-outline" text={t('devices.consent.leave', named)} />
      <Button label={t('devices.consent.agree')} busy={busy} onPress={onAgree} />
    </Sheet>
  );
}
