// Picks where the athlete's workouts are stored, which decides the source that is set up first.
import { STORAGE_CHOICES } from '@passada/domain/profile';

import { useText } from '../../hooks/useText';
import OptionCards from '../form/OptionCards';

const ICONS = { phone: 'phone-portrait', healthStore: 'heart', linked: 'watch' };

export default function StorageField(props) {
  const { t } = useText();
  const options = STORAGE_CHOICES.map((choice) => ({
    value: choice,
    icon: ICONS[choice],
    label: t(`profile.storage.${choice}.label`),
    detail: t(`profile.storage.${choice}.detail`),
  }));
  return <OptionCards options={options} {...props} />;
}
