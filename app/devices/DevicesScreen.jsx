// Devices: every source of workouts and readings, and help in finding the one for a watch.
import HealthStoreCard from '../../src/components/healthSync/HealthStoreCard';
import SensorList from '../../src/components/sensors/SensorList';
import List from '../../src/components/ui/List';
import ListRow from '../../src/components/ui/ListRow';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useDevices } from '../../src/hooks/devices/useDevices';
import { useLinking } from '../../src/hooks/devices/useLinking';
import { useHealthLink } from '../../src/hooks/healthSync/useHealthLink';
import { useSyncNow } from '../../src/hooks/healthSync/useSyncNow';
import { useText } from '../../src/hooks/useText';
import CyclingComputers from './components/CyclingComputers';
import LinkedAccounts from './components/LinkedAccounts';
import StorageChoice from './components/StorageChoice';
import WhichWatch from './components/WhichWatch';

export default function DevicesScreen({ navigation }) {
  const { t } = useText();
  const query = useDevices();
  const linking = useLinking();
  const syncNow = useSyncNow();
  const linked = query.data?.accounts.filter(({ status }) => status && status !== 'revoked') ?? [];
  const sources = [
    ...(useHealthLink() ? ['healthStore'] : []),
    ...linked.map(({ vendor }) => vendor),
  ];

  return (
    <Screen
      title={t('common.devices')}
      source={sources.length ? sources : 'phone'}
      onRefresh={syncNow}
    >
      <WhichWatch accounts={query.data?.accounts ?? []} linking={linking} />
      <HealthStoreCard />
      <Loaded query={query} skeleton={[220]}>
        {({ accounts }) => <LinkedAccounts accounts={accounts} linking={linking} />}
      </Loaded>
      <SensorList />
      <List>
        <ListRow
          icon="document-attach"
          title={t('devices.files.title')}
          detail={t('devices.files.detail')}
          onPress={() => navigation.navigate('ImportFiles')}
        />
        <StorageChoice />
      </List>
      {query.data && <CyclingComputers interests={query.data.interests} />}
    </Screen>
  );
}
