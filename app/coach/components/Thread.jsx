// The messages, oldest at the top. Scrolling up loads earlier ones.
import { deviceWallClock } from '@passada/domain/calendar';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useThreadScroll } from '../../../src/hooks/coach/useThreadScroll';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';
import Bubble from './Bubble';
import Reply from './Reply';
import Thinking from './Thinking';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const keyOf = ({ clientId, role }) => `${clientId} ${role}`;
const typeOf = ({ role }) => role;

function rowsOf(messages, waiting, today) {
  const rows = messages
    .filter(({ clientId }) => clientId !== waiting?.clientId)
    .map((message) => ({ ...message, date: deviceWallClock(message.createdAt).date }))
    .reverse();
  if (waiting)
    rows.push(...['user', 'thinking'].map((role) => ({ ...waiting, role, date: today })));
  return rows.map((row, at) => ({ ...row, startsDay: row.date !== rows[at - 1]?.date }));
}

export default function Thread({ thread, waiting }) {
  const { t, format } = useText();
  const today = useToday();
  const scrolling = useThreadScroll(thread, waiting);
  const rows = useMemo(() => rowsOf(thread.data, waiting, today), [thread.data, waiting, today]);

  const renderItem = ({ item }) => (
    <Stack gap="sm" style={styles.row}>
      {item.startsDay && (
        <Text variant="label" tone="secondary" centred>
          {item.date === today ? t('common.today') : format.day(item.date)}
        </Text>
      )}
      {item.role === 'user' && (
        <Bubble mine>
          <Text tone="onFill" selectable>
            {item.text}
          </Text>
        </Bubble>
      )}
      {item.role === 'coach' && <Reply message={item} />}
      {item.role === 'thinking' && <Thinking />}
    </Stack>
  );

  return (
    <FlashList
      {...scrolling}
      role="log"
      aria-label={t('coach.thread')}
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={FROM_THE_BOTTOM}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
