// The five main screens, under the floating tab bar.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from '../src/components/ui/TabBar';
import { useReturnToRecording } from '../src/hooks/recorder/useRecording';
import { useReminders } from '../src/hooks/reminders/useReminders';
import { useText } from '../src/hooks/useText';
import { TABS } from './screens';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const renderTabBar = (props) => <TabBar {...props} />;

export default function Tabs() {
  const { t } = useText();
  const isRecording = useReturnToRecording();
  useReminders();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(({ name, getComponent, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: t(`tabs.${name}`), icon, isLive: isRecording && name === 'Record' }}
        />
      ))}
    </Tab.Navigator>
  );
}
