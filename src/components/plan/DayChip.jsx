// A plan day's zone line, marked when the day holds strength work, and for a duathlete with its sport.
import { SPORT_ICONS } from '../../constants/icons';
import { useMe } from '../../hooks/account/useMe';
import { useText } from '../../hooks/useText';
import Chip from '../ui/Chip';

export default function DayChip({ day: { type, zone, zoneLine, sessions }, brief }) {
  const { t } = useText();
  const hasTwoSports = useMe().data?.profile.sport === 'duathlon';
  const icon = hasTwoSports ? SPORT_ICONS[sessions[0]?.sport] : null;
  if (type !== 'strength') return <Chip tone={`zone${zone ?? 1}`} icon={icon} label={zoneLine} />;
  const label = brief || sessions.length > 1 ? zoneLine : `${t('sports.strength')} · ${zoneLine}`;
  return <Chip tone="strength" icon={icon} label={label} />;
}
