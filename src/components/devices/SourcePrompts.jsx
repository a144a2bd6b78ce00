// Asks to reconnect an expired account and, until there is a plan, to set up the chosen source.
import { useNavigation } from '@react-navigation/native';

import { useMe } from '../../hooks/account/useMe';
import { useDevices } from '../../hooks/devices/useDevices';
import { useHealthLink } from '../../hooks/healthSync/useHealthLink';
import { usePlan } from '../../hooks/plan/usePlan';
import { useText } from '../../hooks/useText';
import HealthStoreCard from '../healthSync/HealthStoreCard';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

function AccountPrompt({ account: { vendor, isImporting } }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const named = { vendor: t(`sources.${vendor}`) };

  if (isImporting)
    return <Banner tone="action" icon="download-outline" title={t('devices.importing', named)} />;
  return (
    <Banner
      tone="decision"
      icon="link"
      title={t('devices.prompts.expired', named)}
      message={t('devices.expired', named)}
    >
      <Button
        label={t('devices.reconnect', named)}
        onPress={() => navigate('Devices', { connect: vendor })}
      />
    </Banner>
  );
}

export default function SourcePrompts({ otherwise = null }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const accounts = useDevices().data?.accounts ?? [];
  const storageChoice = useMe().data?.profile?.storageChoice;
  const hasHealthStore = Boolean(useHealthLink());
  const toSetUp = usePlan().data?.week === null ? storageChoice : null;
  const canLinkFirst =
    accounts.some((one) => one.isAvailable) && !accounts.some((one) => one.status);

  const account = accounts.find(
    (one) => one.isImporting || (one.status === 'expired' && one.isAvailable),
  );

  if (account) return <AccountPrompt account={account} />;
  if (toSetUp === 'healthStore' && !hasHealthStore) return <HealthStoreCard />;
  if (toSetUp !== 'linked' || !canLinkFirst) return otherwise;
  return (
    <Banner
      tone="action"
      icon="watch"
      title={t('devices.prompts.linkTitle')}
      message={t('devices.prompts.link')}
    >
      <Button label={t('devices.prompts.linkAction')} onPress={() => navigate('Devices')} />
    </Banner>
  );
}
