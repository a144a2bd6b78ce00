// Picks among weekdays (0 is Monday) or the dates of a week: one, or several with `multiple`.
import { WEEKDAYS } from '@passada/domain/calendar';
import { capitalise } from '@passada/domain/format';

import { useText } from '../../hooks/useText';
import Segmented from './Segmented';

export default function WeekdaysField({ days = WEEKDAYS, ...props }) {
  const { format } = useText();
  const options = days.map((day) => ({
    value: day,
    label: capitalise(format.weekdayShort(day)),
    spoken: format.weekday(day),
  }));
  return <Segmented options={options} {...props} />;
}
