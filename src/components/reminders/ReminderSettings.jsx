// The part of Settings that turns each reminder on or off and sets its time.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useChangeProfile, useMe } from '../../hooks/account/useMe';
import { useText } from '../../hooks/useText';
import { useReminderSettings } from '../../stores/reminders';
import MomentField from '../form/MomentField';
import List from '../ui/List';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';
import NotificationsOff from './NotificationsOff';

function Reminder({ name, icon, children }) {
  const { t } = useText();
  const isOn = useReminderSettings((settings) => settings[name]);
  return (
    <>
      <SwitchRow
        icon={icon}
        title={t(`reminders.switches.${name}`)}
        detail={t(`reminders.switches.${name}Detail`)}
        value={isOn}
        onChange={(value) => useReminderSettings.setState({ [name]: value })}
      />
      {isOn && <Stack style={styles.time}>{children}</Stack>}
    </>
  );
}

function TimeField({ name }) {
  const { t } = useText();
  const time = useReminderSettings((settings) => settings[name]);
  return (
    <MomentField
      mode="time"
      label={t(`reminders.${name}`)}
      value={time}
      onChange={(value) => value && useReminderSettings.setState({ [name]: value })}
    />
  );
}

// This time belongs to the profile, so it is saved on the server.
function UsualTimeField() {
  const { t } = useText();
  const saved = useMe().data?.profile.usualTime;
  const change = useChangeProfile();
  const [unsaved, setUnsaved] = useState(null);
  const time = unsaved ? unsaved.usualTime : saved;

  function save(usualTime) {
    setUnsaved({ usualTime });
    change.mutate({ usualTime }, { onSettled: () => setUnsaved(null) });
  }

  return (
    <MomentField
      mode="time"
      clearable
      label={t('reminders.usualTime')}
      hint={t(time ? 'reminders.usualTimeHint' : 'reminders.usualTimeNeeded')}
      error={change.error?.message}
      value={time}
      onChange={save}
    />
  );
}

export default function ReminderSettings() {
  const { t } = useText();
  const isAnyOn = useReminderSettings((on) => on.sessions || on.greeting || on.review);
  return (
    <Stack>
      <List title={t('reminders.title')}>
        <Reminder name="sessions" icon="alarm">
          <UsualTimeField />
        </Reminder>
        <Reminder name="greeting" icon="sunny">
          <TimeField name="wakeTime" />
        </Reminder>
        <Reminder name="review" icon="calendar">
          <TimeField name="reviewTime" />
        </Reminder>
      </List>
      {isAnyOn && <NotificationsOff />}
    </Stack>
  );
}

const styles = StyleSheet.create({ time: { paddingBottom: SPACE.md } });
