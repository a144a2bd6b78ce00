// Which audio cues play during a recording.
import { useText } from '../../hooks/useText';
import List from '../ui/List';
import RecorderSwitch from './RecorderSwitch';

export default function CueSettings() {
  return (
    <List title={useText().t('record.settings.cues')}>
      <RecorderSwitch name="stepCues" icon="volume-high" />
      <RecorderSwitch name="splitCues" icon="flag" />
      <RecorderSwitch name="paceCues" icon="speedometer" />
      <RecorderSwitch name="heartCues" icon="pulse" />
      <RecorderSwitch name="fuelCues" icon="nutrition" />
    </List>
  );
}
