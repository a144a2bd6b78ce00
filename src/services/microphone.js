// Records speech for voice mode. A take's file lives only until `record` returns.
import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useMemo } from 'react';

import { audioSession } from './audioSession';
import { speechFiles } from './speechFiles';

// The low preset is AMR on Android, which speech servers don't read, so this derives from the high.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm' },
};

const microphoneOf = (recorder) => ({
  ask: async () => (await requestRecordingPermissionsAsync()).granted,

  /**
   * Records while `listen(meter)` runs, where `meter()` gives `{ levelDb, elapsedMs, isRecording }`.
   * Resolves to `{ audio, format, durationS }`, or to null when `listen` resolves to false.
   */
  async record(listen) {
    try {
      await audioSession.allowRecording();
      await recorder.prepareToRecordAsync(SPEECH);
      let durationS = 0;
      const meter = () => {
        const { metering, durationMillis, isRecording } = recorder.getStatus();
        durationS = durationMillis / 1000;
        return { levelDb: metering, elapsedMs: durationMillis, isRecording };
      };
      recorder.record();
      const isWanted = await listen(meter).finally(() => recorder.stop());
      return isWanted ? { ...(await speechFiles.read(recorder.uri)), durationS } : null;
    } finally {
      speechFiles.deleteAll(recorder);
      await audioSession.release();
    }
  },
});

export function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(() => microphoneOf(recorder), [recorder]);
}
