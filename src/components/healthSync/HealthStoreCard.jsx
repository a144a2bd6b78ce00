// The phone's health store: connecting it, its last sync, and what to do when something is amiss.
import { deviceWallClock } from '@passada/domain/calendar';

import { useHealthStore } from '../../hooks/healthSync/useHealthStore';
import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import { HISTORY_DAYS } from '../../lib/healthSync/copyChanges';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import HealthStoreActions from './HealthStoreActions';
import ImportMeter from './ImportMeter';
import SkippedRecords from './SkippedRecords';
import StoppedKinds from './StoppedKinds';

const HISTORY = { weeks: HISTORY_DAYS.workouts / 7, days: HISTORY_DAYS.readings };
const CONNECTED = { name: 'connected', tone: 'good' };
const CHIPS = {
  connected: CONNECTED,
  importing: CONNECTED,
  empty: CONNECTED,
  partial: { name: 'partial', tone: 'decision' },
  unasked: { name: 'partial', tone: 'decision' },
  refused: { name: 'refused', tone: 'danger' },
  serverFailed: { name: 'behind', tone: 'decision' },
  storeFailed: { name: 'behind', tone: 'decision' },
};

function LastSync({ at }) {
  const { t, format } = useText();
  const today = useToday();
  const { date, time } = deviceWallClock(at);
  const key = date === today ? 'syncedToday' : 'syncedOn';
  return t(`healthSync.${key}`, { day: format.day(date), time });
}

export default function HealthStoreCard() {
  const { t } = useText();
  const store = useHealthStore();
  const { state, link } = store;
  const storeName = t(`healthSync.stores.${store.name}`);
  const names = { store: storeName, path: t(`healthSync.permissionPaths.${store.name}`) };
  const chip = CHIPS[state];

  return (
    <Card role="group" aria-label={storeName}>
      <Row gap="md">
        <IconBadge name="heart" tone="zone5" />
        <Stack gap="none" grow>
          <Row wrap spread gap="xs">
            <Text variant="heading" role="heading" aria-level={2}>
              {storeName}
            </Text>
            {chip && <Chip tone={chip.tone} label={t(`healthSync.chips.${chip.name}`)} />}
          </Row>
          <Text variant="caption" tone="secondary">
            {link?.lastSyncAt ? <LastSync at={link.lastSyncAt} /> : t('healthSync.subtitle')}
          </Text>
        </Stack>
      </Row>
      <Text tone="soft" aria-live="polite">
        {t(`healthSync.states.${state}`, { ...names, ...HISTORY })}
      </Text>
      {state === 'importing' && <ImportMeter />}
      {link !== null && (
        <StoppedKinds stopped={link.stopped} names={names} onForget={store.forgetStopped} />
      )}
      {link?.skipped && <SkippedRecords {...link.skipped} onClose={store.forgetSkipped} />}
      <ErrorBanner error={store.error} />
      {state !== 'unsupported' && <HealthStoreActions store={store} storeName={storeName} />}
    </Card>
  );
}
