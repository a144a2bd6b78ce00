// The two buttons above the list of workouts.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Button from '../../../src/components/ui/Button';
import Row from '../../../src/components/ui/Row';
import { useText } from '../../../src/hooks/useText';

export default function ListActions() {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <Row wrap>
      <Button
        style={styles.button}
        variant="secondary"
        icon="add"
        label={t('workouts.list.add')}
        onPress={() => navigate('AddWorkout')}
      />
      <Button
        style={styles.button}
        variant="secondary"
        icon="trending-up"
        label={t('workouts.list.progress')}
        onPress={() => navigate('Progress')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
