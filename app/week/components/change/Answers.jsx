// A wrapping row of answers, each `{ label, spoken? }` and whatever `onChoose` needs of it.
import { StyleSheet } from 'react-native';

import Field from '../../../../src/components/form/Field';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import Touchable from '../../../../src/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../../src/constants/layout';
import { fade } from '../../../../src/constants/themes';
import { themedStyles } from '../../../../src/context/theme';

export default function Answers({ label, answers, disabled, onChoose }) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row wrap role="group" aria-label={label}>
        {answers.map((answer) => (
          <Touchable
            key={answer.label}
            aria-label={answer.spoken}
            disabled={disabled}
            onPress={() => onChoose(answer)}
            style={styles.answer}
          >
            <Text variant="strong" tone="action" centred>
              {answer.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    answer: {
      minWidth: TOUCH_TARGET + SPACE.xl,
      maxWidth: '100%',
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.button,
      backgroundColor: fade(theme.tones.action, 0.12),
    },
  }),
);
