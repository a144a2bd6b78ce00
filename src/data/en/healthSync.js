export default {
  healthSync: {
    stores: { healthConnect: 'Health Connect', appleHealth: 'Apple Health' },
    permissionPaths: {
      healthConnect: 'App permissions › Passada',
      appleHealth: 'your picture › Apps › Passada',
    },
    subtitle: 'Your phone’s health store',
    syncedToday: 'Last sync today at {{time}}',
    syncedOn: 'Last sync {{day}} at {{time}}',
    chips: {
      connected: 'Connected',
      partial: 'Partly allowed',
      refused: 'No access',
      behind: 'Not up to date',
    },
    states: {
      unsupported:
        'This phone doesn’t have {{store}}. You can still record with the phone, link an account or import files.',
      missing:
        '{{store}} is missing or out of date. Your watch’s app leaves its data there, so install it and come back.',
      unconnected:
        'Bring in workouts, sleep and health readings from any watch or band whose app writes to {{store}}. Passada only reads, and never writes there.',
      refused:
        'Passada isn’t allowed to read anything. If your phone doesn’t ask again, open {{store}} and go to {{path}}.',
      importing:
        'Importing up to {{weeks}} weeks of workouts and {{days}} days of readings. You can keep using Passada meanwhile.',
      connected: 'New workouts and readings arrive by themselves. Passada only reads.',
      partial:
        'Passada reads only what you allowed. To add the rest, open {{store}} and go to {{path}}.',
      unasked:
        'Your phone has new kinds of health data that Passada hasn’t asked for yet. The rest keeps arriving.',
      empty:
        'Nothing has arrived yet. Turn on sharing with {{store}} in your watch’s app, and check what is allowed under {{path}}.',
      serverFailed:
        'Passada couldn’t be reached. Nothing is lost: the next sync carries on from where this one stopped.',
      storeFailed: 'Some data couldn’t be read this time. The next sync will try it again.',
    },
    actions: {
      install: 'Get {{store}}',
      unconnected: 'Connect and import',
      refused: 'Allow access',
      unasked: 'Review new data',
      open: 'Open {{store}}',
      sync: 'Sync now',
      disconnect: 'Disconnect',
      disconnectTitle: 'Disconnect {{store}}?',
      disconnectMessage:
        'Passada will stop reading from it on this phone. What has already arrived stays in your account.',
    },
    workoutKind: 'Workouts',
    stopped: {
      failed: {
        title: 'Couldn’t be read: {{kinds}}',
        advice: 'Sync again in a few minutes. If it goes on, update {{store}} and check {{path}}.',
      },
      refused: {
        title: 'No longer allowed: {{kinds}}',
        advice: 'To get it back, open {{store}} and go to {{path}}.',
        close: 'Close the list of data that is no longer allowed',
      },
      silent: {
        title: 'Stopped arriving: {{kinds}}',
        advice:
          'Open your watch’s app so that it syncs. Then check that it still shares with {{store}}, and what is allowed under {{path}}.',
        close: 'Close the list of data that stopped arriving',
      },
    },
    importing: 'Importing your history',
    workouts_one: '{{amount}} workout',
    workouts_other: '{{amount}} workouts',
    readings_one: '{{amount}} reading',
    readings_other: '{{amount}} readings',
    skipped_one: '{{amount}} record was skipped',
    skipped_other: '{{amount}} records were skipped',
    unusable: 'A record is incomplete, or its figures don’t add up.',
    closeSkipped: 'Close the list of skipped records',
  },
};
