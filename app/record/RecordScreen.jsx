// The Record tab: getting ready, then the workout as it happens.
import { useRecording } from '../../src/hooks/recorder/useRecording';
import GetReady from './components/GetReady';
import LiveWorkout from './components/LiveWorkout';

export default function RecordScreen() {
  return useRecording(Boolean) ? <LiveWorkout /> : <GetReady />;
}
