// Lists the straps nearby, then shows the chosen one's heart rate so that the athlete knows it's theirs.
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/theme';
import { usePairing } from '../../hooks/strap/usePairing';
import { useText } from '../../hooks/useText';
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

function Waiting({ label }) {
  return (
    <Row centred role="status">
      <ActivityIndicator color={useTheme().tones.action} aria-hidden />
      <Text tone="secondary">{label}</Text>
    </Row>
  );
}

function Search({ pairing, found, search, pair }) {
  const { t } = useText();
  const isSearching = pairing !== 'searched';
  return (
    <>
      <Text tone="soft">{t(isSearching || found.length ? 'strap.wear' : 'strap.noneFound')}</Text>
      {found.length > 0 && (
        <List>
          {found.map((device) => (
            <ListRow
              key={device.id}
              icon="heart"
              tone="zone5"
              title={device.name ?? t('strap.title')}
              onPress={() => pair(device)}
            />
          ))}
        </List>
      )}
      {isSearching ? (
        <Waiting label={t('strap.searching')} />
      ) : (
        <Button variant="secondary" label={t('strap.searchAgain')} onPress={search} />
      )}
    </>
  );
}

function Trial({ testBpm, onClose }) {
  const { t, format } = useText();
  return (
    <>
      <Stack centred>
        <IconBadge name="heart" tone="zone5" size={64} />
        {testBpm ? (
          <Figure variant="figureLarge" {...format.parts.heartRate(testBpm)} />
        ) : (
          <Waiting label={t('strap.waitingForBeat')} />
        )}
        <Text tone="soft" centred>
          {t('strap.connectsItself')}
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
        title={t(`strap.problems.${problem}.title`)}
        message={`${t(`strap.problems.${problem}.advice`)} ${t('strap.recordAnyway')}`}
      />
      {problem === 'denied' && <Button label={t('common.openSettings')} onPress={openSettings} />}
      <Button variant="secondary" label={t('common.retry')} onPress={search} />
    </>
  );
}

export default function PairingSheet({ onClose }) {
  const { t } = useText();
  const state = usePairing();
  const Stage = state.pairing === 'testing' ? Trial : Search;
  return (
    <Sheet title={t('strap.pair')} onClose={onClose}>
      {state.problem ? <Problem {...state} /> : <Stage {...state} onClose={onClose} />}
    </Sheet>
  );
}
