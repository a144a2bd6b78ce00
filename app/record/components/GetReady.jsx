// Before Start: what to record and where, the sensors and the options.
import CueSettings from '../../../src/components/recorder/CueSettings';
import RecorderSwitch from '../../../src/components/recorder/RecorderSwitch';
import SensorList from '../../../src/components/sensors/SensorList';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import IconLine from '../../../src/components/ui/IconLine';
import List from '../../../src/components/ui/List';
import Screen from '../../../src/components/ui/Screen';
import SwitchRow from '../../../src/components/ui/SwitchRow';
import { useStartRecording } from '../../../src/hooks/recorder/useRecording';
import { useWorkoutChoice } from '../../../src/hooks/recorder/useWorkoutChoice';
import { useText } from '../../../src/hooks/useText';
import { sensorKindsFor } from '../../../src/lib/sensors/kinds';
import LocationSheet from './LocationSheet';
import Warnings from './Warnings';
import WorkoutChoice from './WorkoutChoice';

export default function GetReady() {
  const { t } = useText();
  const choice = useWorkoutChoice();
  const start = useStartRecording();
  const { legs } = choice;
  const isIndoor = legs.every((leg) => leg.isIndoor);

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
            onPress={() => start.mutate(legs)}
          />
        </>
      }
    >
      <Warnings />
      <WorkoutChoice {...choice} />
      {!legs[0].isRace && (
        <List>
          {legs.map((leg, index) => (
            <SwitchRow
              key={index}
              icon="home"
              title={t(`record.indoors.${leg.sport}`)}
              detail={t('record.indoors.detail', { context: leg.sport })}
              value={leg.isIndoor}
              onChange={(isOn) => choice.setIndoors(leg.sport, isOn)}
            />
          ))}
        </List>
      )}
      {isIndoor && <IconLine icon="sunny-outline" text={t('record.indoors.staysOn')} />}
      <SensorList kinds={sensorKindsFor(...legs.map(({ sport }) => sport))} />
      {!isIndoor && (
        <List>
          {!legs[0].isRace && <RecorderSwitch name="autoPause" icon="pause" />}
          <RecorderSwitch name="keepAwake" icon="sunny" />
        </List>
      )}
      <CueSettings />
      {!isIndoor && <IconLine icon="lock-closed-outline" text={t('record.privacy')} />}
      {start.isSuccess && <LocationSheet onClose={start.reset} />}
    </Screen>
  );
}
