export default {
  files: {
    title: 'Import files',
    source: 'Files on this phone',
    emptyTitle: 'Bring your workouts',
    empty: 'Passada reads FIT, TCX and GPX files from any watch, bike computer or app.',
    choose: 'Choose files',
    offline: 'You’re offline. Files wait on this phone and are sent when you’re back online.',
    waiting: 'Waiting to be sent',
    sending: 'Sending… {{percent}}%',
    searching: 'Looking for workouts…',
    reading: 'Importing {{filesRead, number}} of {{fileCount, number}}. You can leave this screen.',
    imported: 'Imported',
    alreadyThere: 'Already there',
    seeWorkouts: 'See your workouts',
    moreRefused_one: '1 more file was not imported.',
    moreRefused_other: '{{count, number}} more files were not imported.',
    remove: 'Remove {{name}}',
    tally: {
      added_one: '1 new',
      added_other: '{{count, number}} new',
      known_one: '1 already there',
      known_other: '{{count, number}} already there',
      waiting_one: '1 to go',
      waiting_other: '{{count, number}} to go',
      refused_one: '1 not imported',
      refused_other: '{{count, number}} not imported',
    },
    tips: {
      history: {
        title: 'Your whole Garmin history',
        detail:
          'On garmin.com, open your account’s Data Management and export your data. Pick the ZIP that Garmin sends, just as it is.',
      },
      original: {
        title: 'The original is best',
        detail: 'In your device’s app or site, export the workout as FIT. It holds the most.',
      },
      many: {
        title: 'Many at once',
        detail: 'Pick several files, or a ZIP of up to 1 GB and {{files, number}} workouts.',
      },
      twice: {
        title: 'Nothing counts twice',
        detail: 'A workout that Passada already has stays one entry.',
      },
    },
    exportGpx: 'Export GPX',
    take: {
      title: 'Take it with you',
      week: 'The week as files for a watch or trainer app',
      shareWeek: 'Share the week of {{date}}',
      first: {
        file: 'Share the file to your computer.',
        zip: 'Share the ZIP to your computer and unpack it.',
      },
      fit: {
        title: 'On a Garmin',
        copy: 'Plug the device in and copy the FIT into its Garmin/NewFiles folder. Garmin Connect can’t import it.',
        find: 'Unplug it and look under Training › Workouts.',
        share: 'Share FIT file',
      },
      zwo: {
        title: 'In a trainer app',
        copy: 'Import the ZWO in the app. For Zwift, copy it into your folder in Documents/Zwift/Workouts.',
        find: 'Set the app’s FTP to your threshold power here, so the watts agree.',
        share: 'Share ZWO file',
      },
    },
  },
  errors: { downloadFailed: 'The download didn’t finish. Check your connection and try again.' },
};
