// Buzzes and speaks at each new interval, since nobody can watch a phone from a side plank.
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { cueFor } from '../../lib/strength/describe';
import { haptics } from '../../services/haptics';
import { useStrengthVoice } from '../../stores/strengthVoice';
import { useText } from '../useText';

export function useStrengthCues(interval) {
  const { speaker } = useServices();
  const { t, format } = useText();
  const isVoiceOn = useStrengthVoice((voice) => voice.isOn);

  useEffect(() => {
    haptics.success();
  }, [interval]);

  useEffect(() => {
    if (!interval || !isVoiceOn) return undefined;
    speaker.say(cueFor(interval, t), format.language);
    return () => {
      speaker.stop();
    };
  }, [interval, isVoiceOn, speaker, t, format]);

  return { isVoiceOn, toggleVoice: () => useStrengthVoice.setState({ isOn: !isVoiceOn }) };
}
