// The row that turns one of the recorder's settings on or off.
import { useText } from '../../hooks/useText';
import { useRecorderSettings } from '../../stores/recorder';
import SwitchRow from '../ui/SwitchRow';

export default function RecorderSwitch({ name, icon }) {
  const { t, format } = useText();
  return (
    <SwitchRow
      icon={icon}
      title={t(`record.settings.${name}.title`, { context: format.units })}
      detail={t(`record.settings.${name}.detail`)}
      value={useRecorderSettings((settings) => settings[name])}
      onChange={(isOn) => useRecorderSettings.setState({ [name]: isOn })}
    />
  );
}
