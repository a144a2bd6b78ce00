// Picks the sport that the athlete trains for.
import { PROFILE_SPORTS } from '@passada/domain/sports';

import { SPORT_ICONS } from '../../constants/icons';
import { useText } from '../../hooks/useText';
import OptionCards from '../form/OptionCards';

export default function SportField(props) {
  const { t } = useText();
  const options = PROFILE_SPORTS.map((sport) => ({
    value: sport,
    icon: SPORT_ICONS[sport],
    label: t(`profile.sports.${sport}.label`),
    detail: t(`profile.sports.${sport}.detail`),
  }));
  return <OptionCards options={options} {...props} />;
}
