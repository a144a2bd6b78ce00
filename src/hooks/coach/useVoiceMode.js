// Voice mode for the Coach tab. It closes when the tab or the app goes out of sight.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { createVoiceMode } from '../../lib/coach/voiceMode';
import { useMicrophone } from '../../services/microphone';

export function useVoiceMode(ask) {
  const { api, speaker } = useServices();
  const microphone = useMicrophone();
  const voice = useMemo(
    () => createVoiceMode({ api, speaker, microphone }),
    [api, speaker, microphone],
  );

  useFocusEffect(
    useCallback(() => {
      const watch = AppState.addEventListener('change', (state) => {
        // On Android the permission dialog also sends the app to the background.
        if (state === 'background' && voice.store.getState().phase !== 'starting') voice.close();
      });
      return () => {
        watch.remove();
        voice.close();
      };
    }, [voice]),
  );

  return {
    ...voice,
    open: () => voice.open(ask),
    phase: useStore(voice.store, (state) => state.phase),
    error: useStore(voice.store, (state) => state.error),
  };
}
