// The steps of a strength session. Each opens a sheet that shows how to do it.
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import { describeDose, movementOf } from '../../lib/strength/describe';
import Card from '../ui/Card';
import List from '../ui/List';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import ExerciseFigure from './ExerciseFigure';
import ExerciseInstructions from './ExerciseInstructions';
import MovingFigure from './MovingFigure';

export default function ExerciseList({ steps }) {
  const text = useText();
  const [opened, setOpened] = useState(null);
  const nameOf = (step) => text.t(`exercises.${movementOf(step)}.name`);

  return (
    <>
      <List title={text.t('strength.exercises')}>
        {steps.map((step) => (
          <ListRow
            key={movementOf(step)}
            picture={<ExerciseFigure movement={movementOf(step)} height={48} />}
            title={nameOf(step)}
            detail={describeDose(step, text)}
            onPress={() => setOpened(step)}
          />
        ))}
      </List>
      {opened && (
        <Sheet title={nameOf(opened)} onClose={() => setOpened(null)}>
          <Card large>
            <MovingFigure step={opened} />
            <Text variant="heading" centred>
              {describeDose(opened, text)}
            </Text>
          </Card>
          <ExerciseInstructions step={opened} />
        </Sheet>
      )}
    </>
  );
}
