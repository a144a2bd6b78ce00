export default {
  fields: { confirm: 'Confirmation' },
  invalid: { deletionWord: 'Type {{word}} to delete your account.' },
  export: {
    readme: [
      'This is everything that your Passada account holds.',
      '',
      'json/           every record, a file for each table',
      'json/samples/   the positions, heart rates and other samples of each workout',
      'csv/            the same tables, for a spreadsheet',
      'routes/         a GPX file for each workout with a route, which other apps can import',
      '',
      'Units are metric and times are UTC. The keys to your account and to linked accounts are left out.',
    ].join('\n'),
  },
  privacy: {
    title: 'Privacy policy',
    operator: 'This service is run by {{name}}, who is responsible for your data.',
    contact: 'For any question or request about your data: {{contact}}',
    medical: {
      title: 'Not a medical device',
      text: 'Passada does not diagnose. Its bands and warnings are for information only. With chest pain or any other worrying sign, seek medical care.',
    },
    kept: {
      title: 'What your account keeps',
      text: 'Your e-mail address, your profile with your goal and health answers, your workouts with their routes and heart rates, your health readings, your plans, your chat with the coach, and the keys to accounts that you link. Those keys are encrypted.',
    },
    use: {
      title: 'What it is used for',
      text: 'Only your training and health. It is never sold. Passada has no advertising or analytics, and its logs hold no address, position, reading or message.',
    },
    sensors: {
      title: 'Location, Bluetooth and microphone',
      text: 'Location and Bluetooth are used only to record a workout or pair a sensor. The microphone is on only in voice chat, and the audio is discarded once it has been turned into text.',
    },
    healthStore: {
      title: 'Your health store',
      text: 'With your permission, Passada reads from Apple Health or Health Connect. It never writes there, and it skips whatever Strava wrote.',
    },
    others: {
      title: 'Who else sees something',
      text: 'In a chat, your messages and the figures they need go to a language model, and what you say goes to a speech service. Neither gets your e-mail address, your routes, or what your profile says of injuries and conditions. A mail service delivers your sign-in codes. Mapbox sees which part of the map you view. If you link Suunto, it gets your next sessions.',
    },
    howLong: {
      title: 'How long it is kept',
      text: 'Until you delete it. An account that never finishes setting up is deleted after a week. A phone that doesn’t use Passada for half a year is signed out.',
    },
    leaving: {
      title: 'Taking it with you',
      text: 'In Settings you can export everything or delete your account. Deleting it withdraws your consent. It is immediate on our server and on the phone in your hand, and your other phones are cleared when they next open Passada online.',
    },
  },
  errors: {
    identityRefused: 'That sign-in could not be confirmed. Please try again.',
    providerNotOffered: 'That way of signing in is not available. Use your e-mail address instead.',
    providerUnreachable:
      'That sign-in can’t be checked right now. Try again in a moment, or use your e-mail address.',
  },
};
