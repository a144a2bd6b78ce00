export default {
  files: {
    title: 'Import files',
    source: 'Files on this phone',
    emptyTitle: 'Bring your workouts',
    empty: 'Passada reads FIT, TCX and GPX files from any watch, bike computer or app.',
    choose: 'Choose files',
    offline: 'You’re offline. Files wait on this phone and are sent when you’re back online.',
    waiting: 'Waiting to be sent',
    sending: 'Sending…',
    reading: 'Reading…',
    imported: 'Imported',
    alreadyImported: 'Already imported',
    remove: 'Remove {{name}}',
    tally: {
      imported_one: '1 imported',
      imported_other: '{{count}} imported',
      waiting_one: '1 to go',
      waiting_other: '{{count}} to go',
      refused_one: '1 not imported',
      refused_other: '{{count}} not imported',
    },
    tips: {
      original: {
        title: 'The original is best',
        detail: 'In your device’s app or site, export the workout as FIT. It holds the most.',
      },
      many: {
        title: 'Many at once',
        detail: 'Pick several files, or a ZIP of up to {{files}} files and {{megabytes}} MB.',
      },
      twice: {
        title: 'Nothing counts twice',
        detail: 'A workout that Passada already has stays one entry.',
      },
    },
    exportGpx: 'Export GPX',
  },
  errors: { downloadFailed: 'The download didn’t finish. Check your connection and try again.' },
};
