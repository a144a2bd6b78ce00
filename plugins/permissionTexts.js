// What iOS shows when it asks for each permission, in each language.

export const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Passada uses your location only while you record, to measure distance, pace and route.',
    NSBluetoothAlwaysUsageDescription:
      'Passada connects to your heart rate strap or power meter only while you pair it or record.',
    NSMicrophoneUsageDescription:
      'Passada listens only while voice mode is open, and keeps no audio.',
    NSHealthShareUsageDescription:
      'Passada reads your workouts, sleep and health readings to plan your training.',
    NSHealthUpdateUsageDescription: 'Passada never writes to Health.',
    // Never asked for, but the App Store refuses expo-location's motion code without a text.
    NSMotionUsageDescription:
      'Passada can use motion only while you record, to measure your workout.',
  },
  'pt-BR': {
    NSLocationWhenInUseUsageDescription:
      'O Passada usa sua localização só enquanto você grava, para medir distância, ritmo e percurso.',
    NSBluetoothAlwaysUsageDescription:
      'O Passada se conecta à sua cinta cardíaca ou ao seu medidor de potência só enquanto você os pareia ou grava um treino.',
    NSMicrophoneUsageDescription:
      'O Passada só ouve enquanto o modo de voz está aberto, e não guarda o áudio.',
    NSHealthShareUsageDescription:
      'O Passada lê seus treinos, seu sono e suas medidas de saúde para planejar sua semana.',
    NSHealthUpdateUsageDescription: 'O Passada nunca grava nada no app Saúde.',
    NSMotionUsageDescription:
      'O Passada só pode usar os sensores de movimento enquanto você grava, para medir seu treino.',
  },
};
