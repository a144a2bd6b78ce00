// Picks what the athlete trains for.
import { GOALS } from '@passada/domain/profile';

import { useText } from '../../hooks/useText';
import OptionCards from '../form/OptionCards';

const ICONS = {
  startRunning: 'footsteps',
  keepFit: 'heart',
  getFaster: 'speedometer',
  race: 'flag',
};

export default function GoalField(props) {
  const { t } = useText();
  const options = GOALS.map((goal) => ({
    value: goal,
    icon: ICONS[goal],
    label: t(`profile.goals.${goal}.label`),
    detail: t(`profile.goals.${goal}.detail`),
  }));
  return <OptionCards options={options} {...props} />;
}
