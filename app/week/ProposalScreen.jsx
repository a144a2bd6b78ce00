// Proposal Detail: the load figures, the reason and the day-by-day diff behind a proposal.
import DiffRow from '../../src/components/plan/DiffRow';
import ProposalActions from '../../src/components/plan/ProposalActions';
import Banner from '../../src/components/ui/Banner';
import IconButton from '../../src/components/ui/IconButton';
import List from '../../src/components/ui/List';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useProposal } from '../../src/hooks/plan/useProposal';
import { useText } from '../../src/hooks/useText';
import LoadFigures from './components/LoadFigures';
import Offer from './components/Offer';
import ProposalReason from './components/ProposalReason';

export default function ProposalScreen({ navigation, route }) {
  const { t, format } = useText();
  const query = useProposal(route.params.id);
  const proposal = query.data;

  const askCoach = () =>
    navigation.popTo('Tabs', {
      screen: 'Coach',
      params: { ask: t('review.question'), about: { kind: 'proposal', id: proposal.id } },
    });

  return (
    <Screen
      title={
        proposal
          ? t('review.weekOf', { date: format.dayMonth(proposal.weekStart) })
          : t('review.title')
      }
      source="calculated"
      actions={
        proposal && (
          <IconButton icon="chatbubbles-outline" label={t('review.askCoach')} onPress={askCoach} />
        )
      }
      footer={
        proposal && (
          <ProposalActions
            proposal={proposal}
            onDecided={() => navigation.isFocused() && navigation.goBack()}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[190, 90, 320]}>
        {({ id, status, offers, days, oldDays }) => (
          <>
            {id !== route.params.id && <Banner tone="decision" message={t('review.refreshed')} />}
            <LoadFigures proposal={proposal} />
            <ProposalReason proposal={proposal} />
            <List>
              {days.map((day, weekday) => (
                <DiffRow key={day.date} day={day} oldDay={oldDays[weekday]} withReason />
              ))}
            </List>
            {status === 'pending' &&
              offers.map((offer) => <Offer key={offer.kind} offer={offer} />)}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
