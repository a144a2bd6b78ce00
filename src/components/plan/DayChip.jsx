// A plan day's zone line, marked when the day holds strength work.
import { useText } from '../../hooks/useText';
import Chip from '../ui/Chip';

export default function DayChip({ day, brief }) {
  const { t } = useText();
  if (day.type !== 'strength') return <Chip tone={`zone${day.zone ?? 1}`} label={day.zoneLine} />;
  return (
    <Chip
      tone="strength"
      label={
        brief || day.sessions.length > 1
          ? day.zoneLine
          : `${t('sports.strength')} · ${day.zoneLine}`
      }
    />
  );
}
