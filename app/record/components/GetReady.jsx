// Before Start: what to record, the strap and the options.
import CueSettings from '../../../src/components/recorder/CueSettings';
import RecorderSwitch from '../../../src/components/recorder/RecorderSwitch';
import StrapCard from '../../../src/components/strap/StrapCard';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import IconLine from '../../../src/components/ui/IconLine';
import List from '../../../src/components/ui/List';
import Screen from '../../../src/components/ui/Screen';
import { useStartRecording } from '../../../src/hooks/recorder/useRecording';
import { useWorkoutChoice } from '../../../src/hooks/recorder/useWorkoutChoice';
import { useText } from '../../../src/hooks/useText';
import LocationSheet from './LocationSheet';
import Warnings from './Warnings';
import WorkoutChoice from './WorkoutChoice';

export default function GetReady() {
  const { t } = useText();
  const choice = useWorkoutChoice();
  const start = useStartRecording();

  return (
    <Screen
      title={t('tabs.Record')}
      source={choice.sessions.length ? ['phone', 'calculated'] : 'phone'}
      offlineMessage={t('record.offline')}
      footer={
        <>
          <ErrorBanner error={start.error} />
          <Button
            icon="play"
            label={t('record.start')}
            busy={start.isPending}
            onPress={() => start.mutate(choice.chosen)}
          />
        </>
      }
    >
      <Warnings />
      <WorkoutChoice {...choice} />
      <StrapCard />
      <List>
        <RecorderSwitch name="autoPause" icon="pause" />
        <RecorderSwitch name="keepAwake" icon="sunny" />
      </List>
      <CueSettings />
      <IconLine icon="lock-closed-outline" text={t('record.privacy')} />
      {start.isSuccess && <LocationSheet onClose={start.reset} />}
    </Screen>
  );
}
