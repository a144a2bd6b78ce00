// The questions that the coach suggests, fitted to the athlete's sport.
import { sportsOf } from '@passada/domain/sports';

import { SPORT_ICONS } from '../../src/constants/icons';
import { useMe } from '../../src/hooks/account/useMe';
import { useText } from '../../src/hooks/useText';

export function useSuggestedQuestions() {
  const { t } = useText();
  const [sport] = sportsOf(useMe().data?.profile.sport ?? 'run');
  const icons = {
    [sport]: SPORT_ICONS[sport],
    today: 'today',
    change: 'calendar',
    lessTime: 'timer',
    sleep: 'moon',
  };
  return Object.entries(icons).map(([key, icon]) => ({ icon, text: t(`coach.questions.${key}`) }));
}
