// What to get ready the day before a race. The ticks stay on this phone.
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Icon from '../../../src/components/ui/Icon';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { useRaceChecklist } from '../../../src/stores/raceChecklist';

export default function Checklist({ date, items }) {
  const { t } = useText();
  const stored = useRaceChecklist();
  const ticked = stored.date === date ? stored.ticked : [];

  function toggle(item) {
    const others = ticked.filter((one) => one !== item);
    useRaceChecklist.setState({ date, ticked: ticked.includes(item) ? others : [...others, item] });
  }

  return (
    <Card large title={t('raceDay.checklist')}>
      <Stack gap="none">
        {items.map((item) => (
          <Touchable
            key={item}
            role="checkbox"
            aria-checked={ticked.includes(item)}
            onPress={() => toggle(item)}
            style={styles.item}
          >
            {ticked.includes(item) ? (
              <Icon name="checkmark-circle" tone="good" size={24} />
            ) : (
              <Icon name="ellipse-outline" tone="secondary" size={24} />
            )}
            <Text grow>{t(`raceDay.checks.${item}`)}</Text>
          </Touchable>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
