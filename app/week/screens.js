import CalendarScreen from './CalendarScreen';
import DayLimitsScreen from './DayLimitsScreen';
import LadderScreen from './LadderScreen';
import ProposalScreen from './ProposalScreen';
import RaceScreen from './RaceScreen';
import SessionScreen from './SessionScreen';
import WeekScreen from './WeekScreen';

export default {
  tab: { name: 'Week', path: '', icon: 'calendar', component: WeekScreen },
  screens: [
    { name: 'Proposal', path: 'proposals/:id', component: ProposalScreen },
    { name: 'Session', path: 'sessions/:date/:index', component: SessionScreen },
    { name: 'Calendar', path: 'calendar', component: CalendarScreen },
    { name: 'DayLimits', path: 'calendar/time', component: DayLimitsScreen },
    { name: 'Ladder', path: 'first-runs', component: LadderScreen },
    { name: 'Race', path: 'race', component: RaceScreen },
  ],
};
