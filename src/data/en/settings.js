export default {
  settings: {
    links: {
      Profile: { title: 'Profile and zones', detail: 'Your body and heart rates' },
      Calendar: { title: 'Sport and calendar', detail: 'What you train, and on which days' },
      Race: { title: 'Race goal', detail: 'A date for your plan to build towards' },
      Devices: { title: 'Devices', detail: 'Watches, strap, health store and files' },
      About: { title: 'About and privacy', detail: 'What we keep, and who sees it' },
    },
    maxHr: {
      title: 'Raise your maximum heart rate?',
      message:
        'You reached {{rate}} on {{date}}, above the maximum that your zones are built from. Past workouts stay as they are.',
      accept: 'Use {{bpm}}',
      decline: 'Keep mine',
    },
    account: 'Account',
    export: {
      title: 'Export my data',
      detail: 'Everything we hold, in one ZIP',
      busy: 'Gathering it. Years of training take a few minutes.',
    },
    signOut: {
      everywhere: 'Sign out everywhere',
      thisPhone: 'Your account and all that it holds stay as they are.',
      allPhones: 'Every phone will need to sign in again, this one included.',
      pending_one: '1 upload is still waiting',
      pending_other: '{{count}} uploads are still waiting',
      pendingDetail:
        'What hasn’t been sent is only on this phone. It is sent when you sign in here again, and lost if you remove the app.',
      anyway: 'Sign out anyway',
    },
    deletion: {
      title: 'Delete account',
      message:
        'Your workouts, routes, plans, health readings and chats are erased at once, and linked accounts are disconnected. This can’t be undone, so export your data first if you want a copy.',
      typeWord: 'Type {{word}} to confirm',
      confirm: 'Delete my account',
    },
    zones: 'Your zones',
    zoneBasis:
      'Built from a maximum of {{maximum}} and a resting rate of {{resting}}. Changing them never rewrites past workouts.',
    rateSources: {
      given: '{{rate}}',
      age: '{{rate}} (estimated from your age)',
      wearable: '{{rate}} (your watch’s normal)',
      assumed: '{{rate}} (assumed)',
    },
  },
  about: {
    medical: {
      title: 'Not a medical device',
      text: 'Passada does not diagnose. Its bands and warnings are for information only. With chest pain or any other worrying sign, seek medical care.',
    },
    kept: {
      title: 'What your account keeps',
      text: 'Your e-mail address and profile, your workouts with their routes and heart rates, your health readings, your plans, your chat with the coach, and the keys to accounts that you link. Those keys are encrypted.',
    },
    use: {
      title: 'What it is used for',
      text: 'Only your training and health. It is never sold. Passada has no advertising or analytics, and its logs hold no address, position, reading or message.',
    },
    sensors: {
      title: 'Location, Bluetooth and microphone',
      text: 'Location and Bluetooth are used only to record a workout or pair a strap. The microphone is on only in voice chat, and the audio is discarded once it has been turned into text.',
    },
    healthStore: {
      title: 'Your health store',
      text: 'With your permission, Passada reads from Apple Health or Health Connect. It never writes there, and it skips whatever Strava wrote.',
    },
    others: {
      title: 'Who else sees something',
      text: 'In a chat, your messages and the figures they need go to a language model, and what you say goes to a speech service. Neither gets your e-mail address or routes. A mail service delivers your sign-in codes. Mapbox sees which part of the map you view. If you link Suunto, it gets your next sessions.',
    },
    leaving: {
      title: 'Taking it with you',
      text: 'In Settings you can export everything or delete your account. Deletion is immediate, on our server and on this phone.',
    },
    version: 'Passada {{version}}',
  },
};
