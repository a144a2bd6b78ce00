// The buttons above the list of workouts.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Button from '../../../src/components/ui/Button';
import Row from '../../../src/components/ui/Row';
import { useText } from '../../../src/hooks/useText';

const ACTIONS = [
  { name: 'add', icon: 'add', screen: 'AddWorkout' },
  { name: 'import', icon: 'download-outline', screen: 'ImportFiles' },
  { name: 'progress', icon: 'trending-up', screen: 'Progress' },
];

export default function ListActions() {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <Row wrap>
      {ACTIONS.map(({ name, icon, screen }) => (
        <Button
          key={name}
          style={styles.button}
          variant="secondary"
          icon={icon}
          label={t(`workouts.list.${name}`)}
          onPress={() => navigate(screen)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
