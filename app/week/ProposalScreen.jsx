// Proposal Detail: why, the day-by-day diff, and the load figures behind it.
import DiffRow from '../../src/components/plan/DiffRow';
import ProposalActions from '../../src/components/plan/ProposalActions';
import Banner from '../../src/components/ui/Banner';
import IconButton from '../../src/components/ui/IconButton';
import List from '../../src/components/ui/List';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useProposal } from '../../src/hooks/plan/useProposal';
import { useText } from '../../src/hooks/useText';
import { diffsOf } from '../../src/lib/plan/days';
import Offer from './components/Offer';
import LoadFigures from './components/proposal/LoadFigures';
import ProposalReason from './components/proposal/ProposalReason';

export default function ProposalScreen({ navigation, route }) {
  const { t, format } = useText();
  const query = useProposal(route.params.id);
  const proposal = query.data;

  const askCoach = () =>
    navigation.popTo('Tabs', {
      screen: 'Coach',
      params: { ask: t('proposalScreen.question'), about: { kind: 'proposal', id: proposal.id } },
    });

  return (
    <Screen
      title={
        proposal
          ? t('proposalScreen.weekOf', { date: format.dayMonth(proposal.weekStart) })
          : t('proposalScreen.title')
      }
      source="calculated"
      actions={
        proposal && (
          <IconButton
            icon="chatbubbles-outline"
            label={t('proposalScreen.askCoach')}
            onPress={askCoach}
          />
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
        {({ id, status, offers, advice, warning }) => (
          <>
            {id !== route.params.id && (
              <Banner tone="decision" message={t('proposalScreen.refreshed')} />
            )}
            {warning && (
              <Banner tone="danger" icon="medkit" title={t('coach.seekCare')} message={warning} />
            )}
            <ProposalReason proposal={proposal} />
            {diffsOf(proposal).map((diffs, week) => (
              <List
                key={week}
                title={
                  week > 0 &&
                  t('proposalScreen.weekOf', { date: format.dayMonth(diffs[0].day.date) })
                }
              >
                {diffs.map((diff) => (
                  <DiffRow key={diff.day.date} {...diff} withReason />
                ))}
              </List>
            ))}
            {status === 'pending' &&
              offers
                .filter(({ kind }) => kind !== advice.code)
                .map((offer) => <Offer key={offer.kind} offer={offer} />)}
            <LoadFigures proposal={proposal} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
