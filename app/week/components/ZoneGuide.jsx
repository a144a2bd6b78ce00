// How each of a session's zones should feel, with the athlete's own usual pace there once known.
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import ZoneChip from '../../../src/components/ui/ZoneChip';
import { useText } from '../../../src/hooks/useText';

export default function ZoneGuide({ session, paces }) {
  const { t, format } = useText();
  const { sport, steps } = session;
  const zones = [...new Set(steps.map((step) => step.zone))].sort();

  function feelOf(zone) {
    const usual = paces.find((pace) => pace.sport === sport && pace.zone === zone);
    const talkTest = t(`zones.talkTest.${zone}`);
    if (!usual) return talkTest;
    return `${talkTest} ${t('sessionScreen.usualPace', { pace: format.paceOrSpeed(usual.speedMps, sport) })}`;
  }

  return (
    <List title={t('sessionScreen.feel')}>
      {zones.map((zone) => (
        <ListRow
          key={zone}
          picture={<ZoneChip zone={zone} />}
          title={t(`zones.names.${zone}`)}
          detail={feelOf(zone)}
        />
      ))}
    </List>
  );
}
