// All-time personal bests, a list for each sport. Each opens the workout that set it.
import { describeBest } from '@passada/domain/progress/bests';
import { useNavigation } from '@react-navigation/native';

import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

function BestRow({ best }) {
  const text = useText();
  const { navigate } = useNavigation();
  const { name, figure } = describeBest(best, text);
  return (
    <ListRow
      title={name}
      detail={text.format.date(best.date)}
      onPress={() => navigate('Workout', { id: best.workoutId })}
    >
      <Text variant="figureSmall">{figure}</Text>
    </ListRow>
  );
}

export default function BestLists({ bests }) {
  const { t } = useText();
  const sports = [...new Set(bests.map((best) => best.sport))];
  return sports.map((sport) => (
    <List key={sport} title={t(`progress.bests.${sport}`)}>
      {bests
        .filter((best) => best.sport === sport)
        .map((best) => (
          <BestRow key={`${best.kind} ${best.distanceM ?? best.durationS}`} best={best} />
        ))}
    </List>
  ));
}
