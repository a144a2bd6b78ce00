// How each of a session's zones should feel.
import List from '../../../../src/components/ui/List';
import ListRow from '../../../../src/components/ui/ListRow';
import ZoneChip from '../../../../src/components/ui/ZoneChip';
import { useText } from '../../../../src/hooks/useText';

export default function ZoneGuide({ steps }) {
  const { t } = useText();
  const zones = [...new Set(steps.map((step) => step.zone))].sort();
  return (
    <List title={t('sessionScreen.feel')}>
      {zones.map((zone) => (
        <ListRow
          key={zone}
          picture={<ZoneChip zone={zone} />}
          title={t(`zones.names.${zone}`)}
          detail={t(`zones.talkTest.${zone}`)}
        />
      ))}
    </List>
  );
}
