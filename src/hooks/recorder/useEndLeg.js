// Ends the leg under way, by 'finish' or 'nextLeg'. Indoors the distance is asked for first.
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../context/services';
import { haptics } from '../../services/haptics';
import { useRecording } from './useRecording';

export function useEndLeg() {
  const { recorder } = useServices();
  const { navigate } = useNavigation();
  const isTyped = useRecording(({ isIndoor, status }) => isIndoor && status !== 'finished');
  const [waitingCommand, setWaitingCommand] = useState(null);
  const cancel = () => setWaitingCommand(null);

  const end = useMutation({
    mutationFn: ({ command, typed }) => recorder[command](typed),
    onMutate: cancel,
    onSuccess(id) {
      haptics.success();
      if (id) navigate('Workout', { id });
    },
  });

  return {
    isPending: end.isPending,
    asksDistance: waitingCommand !== null,
    begin: (command) => (isTyped ? setWaitingCommand(command) : end.mutate({ command })),
    save: (typed) => end.mutate({ command: waitingCommand, typed }),
    cancel,
  };
}
