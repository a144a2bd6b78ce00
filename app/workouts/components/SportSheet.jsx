// Corrects a workout's sport.
import { WORKOUT_SPORTS } from '@passada/domain/sports';

import { SPORT_ICONS } from '../../../src/constants/icons';
import { useText } from '../../../src/hooks/useText';
import ChoiceSheet from './ChoiceSheet';

export default function SportSheet({ workout, onClose }) {
  const { t } = useText();
  const options = WORKOUT_SPORTS.map((sport) => ({
    value: sport,
    icon: SPORT_ICONS[sport],
    label: t(`sports.${sport}`),
    edits: { sport },
  }));
  return (
    <ChoiceSheet
      workout={workout}
      title={t('fields.sport')}
      options={options}
      value={workout.sport}
      onClose={onClose}
    />
  );
}
