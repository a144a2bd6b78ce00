// The words for when a source last synced, to go inside a Text.
import { deviceWallClock } from '@passada/domain/calendar';

import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';

export default function LastSync({ at }) {
  const { t, format } = useText();
  const today = useToday();
  const { date, time } = deviceWallClock(at);
  const key = date === today ? 'syncedToday' : 'syncedOn';
  return t(`healthSync.${key}`, { day: format.day(date), time });
}
