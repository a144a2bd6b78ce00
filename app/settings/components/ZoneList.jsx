// The athlete's five zones, and the two heart rates that they were built from.
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Text from '../../../src/components/ui/Text';
import ZoneChip from '../../../src/components/ui/ZoneChip';
import { useText } from '../../../src/hooks/useText';

export default function ZoneList({ zones, basis }) {
  const { t, format } = useText();
  const rate = (bpm, source) =>
    t(`settings.rateSources.${source}`, { rate: format.heartRate(bpm) });
  return (
    <>
      <List title={t('settings.zones')}>
        {zones.map((zone) => (
          <ListRow
            key={zone.index}
            title={t(`zones.names.${zone.index}`)}
            detail={t(`zones.talkTest.${zone.index}`)}
          >
            <ZoneChip zone={zone.index} detail={format.heartRateBand(zone)} />
          </ListRow>
        ))}
      </List>
      <Text variant="caption" tone="soft">
        {t('settings.zoneBasis', {
          maximum: rate(basis.maxHr, basis.maxHrSource),
          resting: rate(basis.restHr, basis.restHrSource),
        })}
      </Text>
    </>
  );
}
