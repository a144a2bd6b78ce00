// The Record tab: getting ready, then the workout as it happens.
import { useEffect } from 'react';

import { useRecording } from '../../src/hooks/recorder/useRecording';
import GetReady from './components/GetReady';
import LiveWorkout from './components/LiveWorkout';

export default function RecordScreen({ navigation }) {
  const isOpen = useRecording(Boolean);
  // A choice is spent once it has started, so the jog after a race isn't taken for the race.
  useEffect(() => {
    if (isOpen) navigation.replaceParams({});
  }, [isOpen, navigation]);
  return isOpen ? <LiveWorkout /> : <GetReady />;
}
