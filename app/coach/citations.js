// The icon of each kind of cited record, and the screen that it opens.
import { useNavigation } from '@react-navigation/native';

import { SPORT_ICONS } from '../../src/constants/icons';

const reading = ({ subject }) => ({ icon: 'heart', to: ['HealthChart', { kind: subject }] });
const progress = () => ({ icon: 'stats-chart', to: ['Progress'] });

const KINDS = {
  workout: ({ id, subject }) => ({ icon: SPORT_ICONS[subject], to: ['Workout', { id }] }),
  best: ({ id }) => ({ icon: 'trophy', to: ['Workout', { id }] }),
  day: ({ date, subject }) => ({
    icon: 'today',
    to: subject ? ['Session', { date, index: 0 }] : ['Week'],
  }),
  week: () => ({ icon: 'calendar', to: ['Week'] }),
  proposal: ({ id }) => ({ icon: 'sparkles', to: ['Proposal', { id }] }),
  race: () => ({ icon: 'flag', to: ['Race'] }),
  zones: () => ({ icon: 'pulse', to: ['Profile'] }),
  reading,
  trend: reading,
  load: progress,
  totals: progress,
  comparison: progress,
};

export const iconOf = (citation) => KINDS[citation.kind](citation).icon;

export function useOpenCitation() {
  const { navigate } = useNavigation();
  return (citation) => navigate(...KINDS[citation.kind](citation).to);
}
