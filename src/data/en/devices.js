export default {
  devices: {
    accounts: 'Linked accounts',
    offers: {
      polar: 'Workouts, sleep and recovery',
      whoop: 'Sleep, recovery and workouts',
      suunto: 'Workouts, and your plan on the watch',
    },
    states: { connected: 'Connected', expired: 'Expired', delayed: 'Delayed' },
    connect: 'Connect',
    connectNamed: 'Connect {{vendor}}',
    reconnect: 'Reconnect {{vendor}}',
    notSynced: 'Not synced yet',
    unavailable: 'Unavailable for now. Its app can share with your phone’s health store instead.',
    importing: 'Importing your {{vendor}} history…',
    expired: 'Nothing new can arrive until you sign in to {{vendor}} again.',
    arriving: 'New workouts and nights arrive by themselves.',
    noneOnWatch:
      'Workouts arrive by themselves. Approved runs and rides will be sent to your watch.',
    onWatch_one:
      'Workouts arrive by themselves. {{count}} session is ready for your watch: sync it with the {{vendor}} app.',
    onWatch_other:
      'Workouts arrive by themselves. {{count}} sessions are ready for your watch: sync it with the {{vendor}} app.',
    consent: {
      reads: {
        polar:
          'Passada reads your workouts with their routes, your sleep and overnight readings, steps and calories.',
        whoop:
          'Passada reads your workouts, sleep, overnight readings, steps and calories, starting 90 days back.',
        suunto:
          'Passada reads your workouts with their routes, starting 90 days back, and your sleep, steps and calories.',
      },
      notes: {
        polar:
          'Polar shares only the workouts that you sync from now on. Older ones can be imported as files. Sessions are not sent to the watch.',
        whoop:
          'WHOOP shares no routes or heart rate curves, so the load of its workouts is estimated.',
        suunto:
          'Your approved runs and rides for the next 7 days are sent to your watch, with each step’s heart rate band and target.',
      },
      use: 'Your Passada account keeps a copy. When you chat with the coach, the figures it needs go to a language model.',
      leave: 'You can disconnect at any time, and remove all that came from {{vendor}}.',
      agree: 'Agree and continue',
    },
    leaving: {
      title: 'Disconnect {{vendor}}?',
      message: 'Passada gives up its access to {{vendor}}, and nothing new will arrive.',
      withWatch: 'Passada takes its sessions off your watch and gives up its access to {{vendor}}.',
      remove: 'Also remove its data',
      removeDetail:
        'Workouts and readings from {{vendor}} leave Passada, as do the coach’s replies about them. They stay in your {{vendor}} account.',
      confirmRemoval: 'Disconnect and remove',
      removeLater: 'Remove {{vendor}} data',
      removeTitle: 'Remove all that came from {{vendor}}?',
    },
    prompts: {
      expired: 'Your {{vendor}} link has expired',
      linkTitle: 'Bring your watch in first',
      link: 'Link Polar, WHOOP or Suunto, and your plan starts from what you already do.',
      linkAction: 'Link an account',
    },
    which: {
      title: 'Which watch?',
      detail: 'Find the way to connect yours',
      direct: 'Linked directly',
      indirect: 'Through your phone’s health store',
      connect:
        'Then connect {{store}} here in Devices. Workouts and sleep arrive whenever your watch syncs.',
      routes:
        'Routes don’t come this way. For a map, import the workout’s file: it still counts once.',
      otherPhone:
        'This watch doesn’t share with {{store}}. Record with the phone, or import its workouts as files.',
      noSessions:
        'Sessions are not sent to this watch. Follow them on your phone, with audio cues.',
    },
    brands: {
      garmin: {
        name: 'Garmin',
        share: 'In Garmin Connect, open More › Settings and turn on sharing with {{store}}.',
      },
      apple: {
        name: 'Apple Watch',
        share: 'Your watch already saves everything to {{store}}. There is nothing to turn on.',
      },
      coros: {
        name: 'COROS',
        share:
          'In the COROS app, open Profile › Settings, find the third-party apps and turn on {{store}}.',
      },
      samsung: {
        name: 'Samsung Galaxy Watch',
        share: 'In Samsung Health, open Settings › {{store}} and allow it to write.',
      },
      amazfit: {
        name: 'Amazfit',
        share: 'In the Zepp app, open Profile, find the linked accounts and turn on {{store}}.',
      },
      other: {
        name: 'Another watch or band',
        share: 'In your watch’s own app, look for {{store}} in the settings and turn on sharing.',
      },
    },
    files: { title: 'Import files', detail: 'FIT, TCX or GPX, from any device' },
    storage: {
      title: 'Where your workouts are stored',
      intro:
        'This is your main source. Every source that you connect is read, and recording with the phone always works.',
    },
    computers: {
      title: 'Cycling computers',
      unsupported: 'Not supported yet',
      meanwhile: 'Meanwhile, record your rides on the phone or import their files.',
      notify: 'Notify me',
      noted: 'We’ll tell you when it’s supported',
    },
  },
};
