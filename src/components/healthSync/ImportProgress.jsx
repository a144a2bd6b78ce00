// A banner for the tabs, shown in place of `otherwise` while the health store's first import runs.
import { useHealthLink } from '../../hooks/healthSync/useHealthLink';
import { useText } from '../../hooks/useText';
import { useSyncStatus } from '../../stores/healthSync';
import Banner from '../ui/Banner';
import ImportMeter from './ImportMeter';

export default function ImportProgress({ otherwise = null }) {
  const { t } = useText();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const link = useHealthLink();
  if (!isSyncing || link?.lastSyncAt !== null) return otherwise;

  return (
    <Banner tone="action" icon="download-outline" title={t('healthSync.importing')}>
      <ImportMeter />
    </Banner>
  );
}
