// The icon of each kind of cited record, and the screen that shows that very record or period.
import { useNavigation } from '@react-navigation/native';

import { SPORT_ICONS } from '../../src/constants/icons';

const reading = ({ subject, from, date }) => ({
  icon: 'heart',
  to: date ? ['HealthChart', { kind: subject, date, ...(from && { from }) }] : ['Health'],
});
const progress = ({ date }) => ({ icon: 'stats-chart', to: ['Progress', date && { date }] });

const KINDS = {
  workout: ({ id, subject }) => ({ icon: SPORT_ICONS[subject], to: ['Workout', { id }] }),
  best: ({ id }) => ({ icon: 'trophy', to: ['Workout', { id }] }),
  day: ({ date, subject }) => ({
    icon: 'today',
    to: subject ? ['Session', { date, index: 0 }] : ['Week', { date }],
  }),
  week: ({ date }) => ({ icon: 'calendar', to: ['Week', { date }] }),
  proposal: ({ id }) => ({ icon: 'sparkles', to: ['Proposal', { id }] }),
  race: () => ({ icon: 'flag', to: ['Race'] }),
  zones: () => ({ icon: 'pulse', to: ['Profile'] }),
  reading,
  trend: reading,
  load: progress,
  fitness: progress,
  totals: progress,
  comparison: progress,
};

export const iconOf = (citation) => KINDS[citation.kind](citation).icon;

export function useOpenCitation() {
  const { navigate } = useNavigation();
  return (citation) => navigate(...KINDS[citation.kind](citation).to);
}
