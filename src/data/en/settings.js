export default {
  settings: {
    links: {
      Goal: { title: 'Your goal', detail: 'What you train for, and where you start from' },
      Profile: { title: 'Profile and zones', detail: 'Your body, health and heart rates' },
      Calendar: { title: 'Sport and calendar', detail: 'What you train, and on which days' },
      Race: { title: 'Race and season', detail: 'The weeks that lead to race day' },
      Devices: { title: 'Devices', detail: 'Watches, strap, health store and files' },
      About: { title: 'About and privacy', detail: 'What we keep, and who sees it' },
    },
    goal: {
      intro: 'If a change here touches your plan, it comes as a proposal on This Week.',
      removesRace: 'Saving this takes your race on {{date}} off the plan.',
      becomesRunner: 'Saving this makes running your sport.',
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
      recording: 'A workout is being recorded',
      recordingDetail:
        'Signing out ends it. It stays on this phone, and is sent when you sign in here again.',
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
    version: 'Passada {{version}}',
  },
};
