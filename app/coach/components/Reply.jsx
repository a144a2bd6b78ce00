// The coach's message: any warning, the text with its figures linked, citations and any proposal.
import { piecesOf } from '@passada/domain/coach/pieces';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import ProposalCard from '../../../src/components/plan/ProposalCard';
import Button from '../../../src/components/ui/Button';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';
import { useOpenCitation } from '../citations';
import Bubble from './Bubble';
import Citation from './Citation';
import SeekCare from './SeekCare';

export default function Reply({ message }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const open = useOpenCitation();
  // A proposal's own card is its link.
  const links = message.citations.filter(({ id }) => id !== message.proposalId);

  return (
    <>
      <SeekCare warning={message.warning} />
      <Bubble>
        <Text>
          {piecesOf(message).map(({ text, fact, citation }) =>
            fact?.isFigure ? (
              <Text
                key={fact.start}
                role="link"
                variant="strong"
                tone="action"
                style={styles.figure}
                onPress={() => open(citation)}
              >
                {text.replace(/(\d) /g, '$1\u00a0')}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        {links.map((citation) => (
          <Citation
            key={`${citation.id} ${citation.title}`}
            citation={citation}
            onPress={() => open(citation)}
          />
        ))}
        {message.offersChange && (
          <Button
            variant="secondary"
            icon="options-outline"
            label={t('coach.change')}
            onPress={() => navigate('Week', { change: true })}
          />
        )}
      </Bubble>
      {message.proposalId && <ProposalCard key={message.proposalId} id={message.proposalId} />}
    </>
  );
}

const styles = StyleSheet.create({ figure: { textDecorationLine: 'underline' } });
