// Settings: training, how the app looks and speaks, and the account with its data.
import PreferenceField from '../../src/components/profile/PreferenceField';
import CueSettings from '../../src/components/recorder/CueSettings';
import ReminderSettings from '../../src/components/reminders/ReminderSettings';
import Card from '../../src/components/ui/Card';
import List from '../../src/components/ui/List';
import ListRow from '../../src/components/ui/ListRow';
import Screen from '../../src/components/ui/Screen';
import { useText } from '../../src/hooks/useText';
import AccountActions from './components/AccountActions';
import MaxHrSuggestion from './components/MaxHrSuggestion';

const TRAINING_ICONS = {
  Goal: 'trophy',
  Race: 'flag',
  Calendar: 'calendar',
  Profile: 'person',
  Devices: 'watch',
};

export default function SettingsScreen({ navigation }) {
  const { t } = useText();
  const linkTo = (screen, icon) => (
    <ListRow
      key={screen}
      icon={icon}
      title={t(`settings.links.${screen}.title`)}
      detail={t(`settings.links.${screen}.detail`)}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Screen title={t('common.settings')} source="account">
      <MaxHrSuggestion />
      <List>{Object.entries(TRAINING_ICONS).map(([screen, icon]) => linkTo(screen, icon))}</List>
      <Card>
        <PreferenceField name="theme" />
        <PreferenceField name="language" />
        <PreferenceField name="units" />
      </Card>
      <ReminderSettings />
      <CueSettings />
      <AccountActions />
      <List>{linkTo('About', 'shield-checkmark')}</List>
    </Screen>
  );
}
