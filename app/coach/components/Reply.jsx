// The coach's message: any warning, the text with its figures linked, citations and any proposal.
import { piecesOf } from '@passada/domain/coach/factSheet';
import { StyleSheet } from 'react-native';

import ProposalCard from '../../../src/components/plan/ProposalCard';
import Text from '../../../src/components/ui/Text';
import { useOpenCitation } from '../citations';
import Bubble from './Bubble';
import Citation from './Citation';
import SeekCare from './SeekCare';

export default function Reply({ message }) {
  const open = useOpenCitation();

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
                {text.replaceAll(' ', '\u00a0')}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        {message.citations.map((citation) => (
          <Citation
            key={citation.facts[0].start}
            citation={citation}
            onPress={() => open(citation)}
          />
        ))}
      </Bubble>
      {message.proposalId && <ProposalCard key={message.proposalId} id={message.proposalId} />}
    </>
  );
}

const styles = StyleSheet.create({ figure: { textDecorationLine: 'underline' } });
