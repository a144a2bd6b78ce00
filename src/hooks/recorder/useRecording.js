// The signed-in athlete's open recording, and the commands that start and discard one.
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { useRecorder } from '../../stores/recorder';
import { useSession } from '../../stores/session';
import { useMe } from '../account/useMe';

/** What `pick` takes from the recording, or null when the athlete has none open. */
export function useRecording(pick = (live) => live) {
  const athleteId = useSession((session) => session.athleteId);
  return useRecorder(({ live }) => (live?.athleteId === athleteId ? pick(live) : null));
}

/** Opens the Record tab when the app starts with a recording under way. Says whether one is. */
export function useReturnToRecording() {
  const { navigate } = useNavigation();
  const isOpen = Boolean(useRecording(Boolean));
  useEffect(() => {
    if (isOpen) navigate('Tabs', { screen: 'Record' }, { pop: true });
  }, [isOpen, navigate]);
  return isOpen;
}

export function useStartRecording() {
  const { recorder } = useServices();
  const zones = useMe().data?.zones;
  return useMutation({ mutationFn: (legs) => recorder.start({ legs, zones }) });
}

export const useDiscardRecording = () =>
  useMutation({ mutationFn: useServices().recorder.discard });
