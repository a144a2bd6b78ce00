// Settings: the profile, how the app looks and reads, and the account.
import PreferenceField from '../../src/components/profile/PreferenceField';
import Card from '../../src/components/ui/Card';
import List from '../../src/components/ui/List';
import ListRow from '../../src/components/ui/ListRow';
import Screen from '../../src/components/ui/Screen';
import { useMe } from '../../src/hooks/account/useMe';
import { useSignOut } from '../../src/hooks/account/useSignOut';
import { useText } from '../../src/hooks/useText';

export default function SettingsScreen({ navigation }) {
  const { t } = useText();
  const me = useMe().data;
  const signOut = useSignOut();

  return (
    <Screen title={t('common.settings')} source="account">
      <List>
        <ListRow
          icon="person"
          title={t('settings.profile')}
          detail={me?.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </List>
      <Card>
        <PreferenceField name="theme" />
        <PreferenceField name="language" />
        <PreferenceField name="units" />
      </Card>
      <List>
        <ListRow
          icon="log-out"
          title={t('common.signOut')}
          disabled={signOut.isPending}
          onPress={signOut.mutate}
        />
      </List>
    </Screen>
  );
}
