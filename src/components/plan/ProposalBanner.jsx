// An amber card that waits for the athlete's decision, and opens Proposal Detail.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useText } from '../../hooks/useText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import ProposalActions from './ProposalActions';

export default function ProposalBanner({ proposal, footer, children }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const { id, title, status, advice } = proposal;
  const isPending = status === 'pending';

  return (
    <Animated.View entering={FadeIn}>
      <Card tone={isPending ? 'decision' : undefined}>
        <Touchable onPress={() => navigate('Proposal', { id })} style={styles.heading}>
          <Icon name="sparkles" tone={isPending ? 'decision' : 'secondary'} size={22} />
          <Stack gap="none" grow>
            <Text variant="heading">{title}</Text>
            {isPending && (
              <Text tone="soft">
                {advice.code === 'approve' ? t('proposalScreen.promise') : advice.text}
              </Text>
            )}
          </Stack>
          <Icon name="chevron-forward" tone="secondary" />
        </Touchable>
        {children}
        <ProposalActions proposal={proposal} />
        {footer}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
