// Lists the sensors nearby, then shows the chosen one's reading, so the athlete knows it's theirs.
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/theme';
import { usePairing } from '../../hooks/sensors/usePairing';
import { useText } from '../../hooks/useText';
import { SENSORS } from '../../lib/sensors/kinds';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Figure from '../ui/Figure';
import IconBadge from '../ui/IconBadge';
import List from '../ui/List';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import { SENSOR_LOOKS } from './looks';

const MENDED_IN_SETTINGS = ['denied', 'locationDenied'];

function Waiting({ label }) {
  return (
    <Row centred role="status">
      <ActivityIndicator color={useTheme().tones.action} aria-hidden />
      <Text tone="secondary">{label}</Text>
    </Row>
  );
}

function Search({ kind, pairing, found, search, pair }) {
  const { t } = useText();
  const isSearching = pairing !== 'searched';
  return (
    <>
      <Text tone="soft">
        {t(`sensors.${kind}.${isSearching || found.length ? 'wake' : 'noneFound'}`)}
      </Text>
      {found.length > 0 && (
        <List>
          {found.map((device) => (
            <ListRow
              key={device.id}
              {...SENSOR_LOOKS[kind]}
              title={device.name ?? t(`sensors.${kind}.title`)}
              onPress={() => pair(device)}
            />
          ))}
        </List>
      )}
      {isSearching ? (
        <Waiting label={t('sensors.searching')} />
      ) : (
        <Button variant="secondary" label={t('sensors.searchAgain')} onPress={search} />
      )}
    </>
  );
}

function Trial({ kind, reading, onClose }) {
  const { t, format } = useText();
  const { icon, tone } = SENSOR_LOOKS[kind];
  const { figure, measure } = SENSORS[kind];
  return (
    <>
      <Stack centred>
        <IconBadge name={icon} tone={tone} size={64} />
        {reading ? (
          <Figure variant="figureLarge" {...format.parts[measure](reading[figure])} />
        ) : (
          <Waiting label={t(`sensors.${kind}.waiting`)} />
        )}
        <Text tone="soft" centred>
          {t(`sensors.${kind}.paired`)}
        </Text>
      </Stack>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}

function Problem({ problem, search, openSettings }) {
  const { t } = useText();
  return (
    <>
      <Banner
        tone="decision"
        icon="bluetooth"
        title={t(`sensors.problems.${problem}.title`)}
        message={`${t(`sensors.problems.${problem}.advice`)} ${t('sensors.recordAnyway')}`}
      />
      {MENDED_IN_SETTINGS.includes(problem) && (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
      <Button variant="secondary" label={t('common.retry')} onPress={search} />
    </>
  );
}

export default function PairingSheet({ kind, onClose }) {
  const { t } = useText();
  const state = usePairing(kind);
  const Stage = state.pairing === 'testing' ? Trial : Search;
  return (
    <Sheet title={t(`sensors.${kind}.pair`)} onClose={onClose}>
      {state.problem ? <Problem {...state} /> : <Stage {...state} onClose={onClose} />}
    </Sheet>
  );
}
